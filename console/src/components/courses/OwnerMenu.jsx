import { useTranslation } from 'react-i18next';
import { revokeCourse } from '../../api/courseApi';
import { useConfirm } from '../../hooks/useConfirm';
import { useCourseChange } from '../../hooks/useCourses';
import { RowMenu } from '../ui';

export function OwnerMenu({ courseId, owner }) {
  const { t } = useTranslation('courses');
  const change = useCourseChange();
  const confirm = useConfirm();

  function confirmRevocation() {
    confirm({
      title: t('revoke.title', { name: owner.displayName }),
      message: t(owner.source === 'store' ? 'revoke.purchaseMessage' : 'revoke.message'),
      actionLabel: t('revoke.action'),
      successMessage: t('revoke.done', { name: owner.displayName }),
      isDanger: true,
      onConfirm: () => change(revokeCourse, courseId, owner.userId),
    });
  }

  const items = [
    { key: 'revoke', label: t('revoke.action'), danger: true, onClick: confirmRevocation },
  ];
  return <RowMenu name={owner.displayName} items={items} />;
}
