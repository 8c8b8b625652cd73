import { CheckOutlined, PlusOutlined } from '@ant-design/icons';
import { Button, Flex, Segmented } from 'antd';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keepChaptersWithGaps } from '../../domain/syllabus';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { EmptyState, Panel } from '../ui';
import { ChapterDialog } from './ChapterDialog';
import { ChapterTable } from './ChapterTable';

export function ChapterPanel({ subject, minQuestionCount }) {
  const { t } = useTranslation('syllabus');
  const filters = useUrlFilters(['show']);
  const [editedChapter, setEditedChapter] = useState(null);
  const showsGapsOnly = filters.values.show === 'gaps';
  const chapters = showsGapsOnly ? keepChaptersWithGaps(subject.chapters) : subject.chapters;

  function renderChapters() {
    if (subject.chapters.length === 0) {
      return <EmptyState title={t('noChapters')} message={t('noChaptersHint')} />;
    }
    if (chapters.length === 0) {
      return <EmptyState icon={<CheckOutlined />} tone="success" title={t('noGaps')} />;
    }
    return (
      <ChapterTable
        subject={subject}
        chapters={chapters}
        minQuestionCount={minQuestionCount}
        onEdit={setEditedChapter}
      />
    );
  }

  const actions = (
    <Flex wrap gap="small">
      <Segmented
        aria-label={t('show')}
        value={showsGapsOnly ? 'gaps' : ''}
        options={[
          { value: '', label: t('showAll') },
          { value: 'gaps', label: t('showGaps') },
        ]}
        onChange={(show) => filters.update({ show })}
      />
      <Button
        type="primary"
        icon={<PlusOutlined aria-hidden />}
        onClick={() => setEditedChapter({})}
      >
        {t('addChapter')}
      </Button>
    </Flex>
  );
  return (
    <Panel
      isFlush
      title={t('chapters')}
      description={t('readyRule', { minQuestionCount })}
      actions={actions}
    >
      {renderChapters()}
      {editedChapter && (
        <ChapterDialog
          subject={subject}
          chapter={editedChapter}
          onClose={() => setEditedChapter(null)}
        />
      )}
    </Panel>
  );
}
