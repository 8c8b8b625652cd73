import { HistoryOutlined } from '@ant-design/icons';
import { Button } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPath } from '../../hooks/useListPath';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { useSubjects } from '../../hooks/useSubjects';
import { QuestionStateBadges } from '../questions/QuestionStateBadges';
import { PageHeader } from '../ui';
import { VersionDrawer } from './VersionDrawer';

/** The heading of a stored question, with its version history. `onRestore` and `menu` are optional. */
export function QuestionHeader({ title, question, onRestore, menu }) {
  const { t } = useTranslation('questions');
  const localizeName = useLocalizedName();
  const listPath = useListPath();
  const subject = useSubjects().data?.find(({ code }) => code === question.subject);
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
        parent={{ to: listPath, label: t('title') }}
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
