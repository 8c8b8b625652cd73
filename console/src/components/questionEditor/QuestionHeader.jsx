import { HistoryOutlined } from '@ant-design/icons';
import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentLink } from '../../hooks/useParentLink';
import { useSubject } from '../../hooks/useSubjects';
import { QuestionStateBadges } from '../questions/QuestionStateBadges';
import { PageHeader } from '../ui';
import { VersionDrawer } from './VersionDrawer';

/** The heading of a stored question, with its version history. `onRestore` and `menu` are optional. */
export function QuestionHeader({ title, question, onRestore, menu }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const parentLink = useParentLink();
  const subject = useSubject(question.subject);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const { id, version } = question;
  const details = [localizeName(subject?.name), version > 0 && t('editor.version', { version })];

  function restoreVersion(content) {
    onRestore(content);
    setIsHistoryOpen(false);
  }

  return (
    <>
      <PageHeader
        title={title}
        parent={parentLink}
        badge={<QuestionStateBadges question={question} />}
        description={details.filter(Boolean).join(' · ')}
        actions={
          <>
            <Button icon={<HistoryOutlined aria-hidden />} onClick={() => setIsHistoryOpen(true)}>
              {t('history.title')}
            </Button>
            {menu}
          </>
        }
      />
      {isHistoryOpen && (
        <VersionDrawer
          questionId={id}
          onRestore={onRestore && restoreVersion}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </>
  );
}
