import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { cancelSession } from '../../api/courseApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useCourseChange } from '../../hooks/useCourses';
import { RowMenu } from '../ui';
import { SessionDialog } from './SessionDialog';

export function SessionActions({ session }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const [isEditing, setIsEditing] = useState(false);
  const isScheduled = session.state === 'scheduled';

  function confirmCancellation() {
    confirm({
      title: t('cancelSession.title', { title: session.title }),
      message: t('cancelSession.message'),
      actionLabel: t('cancelSession.action'),
      cancelLabel: t('cancelSession.keep'),
      successMessage: t('cancelSession.done'),
      isDanger: true,
      onConfirm: () => change(cancelSession, session.id),
    });
  }

  const items = [
    session.state !== 'cancelled' && {
      key: 'studio',
      label: t(`live:list.actions.${session.state}`),
      onClick: () => navigate(`/live/${session.id}`),
    },
    {
      key: 'edit',
      label: t(isScheduled ? 'sessions.reschedule' : 'sessions.rename'),
      onClick: () => setIsEditing(true),
    },
    isScheduled && {
      key: 'cancel',
      label: t('cancelSession.action'),
      danger: true,
      onClick: confirmCancellation,
    },
  ].filter(Boolean);
  return (
    <>
      <RowMenu name={session.title} items={items} />
      {isEditing && <SessionDialog session={session} onClose={() => setIsEditing(false)} />}
    </>
  );
}
