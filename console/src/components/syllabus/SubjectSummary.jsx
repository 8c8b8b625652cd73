import { AimOutlined, CheckOutlined, CommentOutlined, FileTextOutlined } from '@ant-design/icons';
import { useTranslation } from 'react-i18next';
import { summarizeCoverage } from '../../domain/syllabus';
import { StatCard, StatGrid } from '../ui';

export function SubjectSummary({ subject }) {
  const { t, i18n } = useTranslation('syllabus');
  const coverage = summarizeCoverage(subject.chapters);
  return (
    <StatGrid>
      <StatCard
        icon={<AimOutlined />}
        tone="maths"
        label={t('fullMarks')}
        value={subject.fullMarks}
        note={t('summary.targets', subject.targetScores)}
      />
      <StatCard
        icon={<FileTextOutlined />}
        label={t('summary.questions')}
        value={coverage.publishedCount.toLocaleString(i18n.language)}
        note={t('summary.questionsNote')}
      />
      <StatCard
        icon={<CheckOutlined />}
        tone="success"
        label={t('summary.ready')}
        value={coverage.readyChapterCount}
        note={t('summary.readyNote', { count: coverage.chapterCount })}
      />
      <StatCard
        icon={<CommentOutlined />}
        tone="warning"
        label={t('summary.unexplained')}
        value={coverage.missingExplanationCount.toLocaleString(i18n.language)}
        note={t('summary.unexplainedNote')}
      />
    </StatGrid>
  );
}
