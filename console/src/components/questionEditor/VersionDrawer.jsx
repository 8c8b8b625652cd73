import { HistoryOutlined } from '@ant-design/icons';
import { useQuery } from '@tanstack/react-query';
import { Button, Drawer, Flex } from 'antd';
import { useTranslation } from 'react-i18next';
import { fetchVersions } from '../../api/questionApi';
import { createContent } from '../../domain/question';
import { listChangedSections } from '../../domain/questionChanges';
import { useApiClient } from '../../hooks/useApiClient';
import { useDateFormat } from '../../hooks/useDateFormat';
import { QuestionPreview } from '../questions/QuestionPreview';
import { EmptyState, Panel, QueryState } from '../ui';
import { SectionComparison } from './SectionComparison';

/** Each published version with what it changed. `onRestore(content)` is optional. */
export function VersionDrawer({ questionId, onRestore, onClose }) {
  const { t } = useTranslation('questions');
  const formatDate = useDateFormat();
  const client = useApiClient();
  const versions = useQuery({
    queryKey: ['questionVersions', questionId],
    queryFn: () => fetchVersions(client, questionId),
  });

  function renderChanges(before, after) {
    const sides = [
      { label: t('history.before'), tone: 'neutral', content: before },
      { label: t('history.after'), tone: 'success', content: after },
    ];
    return (
      <Flex vertical gap="middle">
        {listChangedSections(before, after).map((section) => (
          <SectionComparison key={section} section={section} sides={sides} />
        ))}
      </Flex>
    );
  }

  function renderVersion(version, index, allVersions) {
    const content = createContent(version.content);
    const previous = allVersions[index + 1];
    const details = [
      formatDate(version.publishedAt, 'timestamp'),
      version.publisherName,
      index === 0 && t('history.latest'),
      version.isRegraded && t('history.regraded'),
    ];
    return (
      <Panel
        key={version.version}
        title={t('editor.version', { version: version.version })}
        description={details.filter(Boolean).join(' · ')}
        actions={
          onRestore &&
          index > 0 && <Button onClick={() => onRestore(content)}>{t('history.restore')}</Button>
        }
      >
        {previous ? (
          renderChanges(createContent(previous.content), content)
        ) : (
          <QuestionPreview content={content} />
        )}
      </Panel>
    );
  }

  const bodyStyle = {
    display: 'grid',
    alignContent: 'start',
    gap: 16,
    background: 'var(--background)',
  };
  return (
    <Drawer
      open
      size={680}
      title={t('history.title')}
      onClose={onClose}
      styles={{ body: bodyStyle }}
    >
      <QueryState
        query={versions}
        isEmpty={(items) => items.length === 0}
        empty={
          <EmptyState
            icon={<HistoryOutlined />}
            title={t('history.none')}
            message={t('history.noneHint')}
          />
        }
      >
        {(items) => items.map(renderVersion)}
      </QueryState>
    </Drawer>
  );
}
