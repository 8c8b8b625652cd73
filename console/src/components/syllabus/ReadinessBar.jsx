import { Progress } from 'antd';
import { useTranslation } from 'react-i18next';
import { Caption } from '../ui';

/** `coverage` is the result of summarizeCoverage. */
export function ReadinessBar({ coverage }) {
  const { t } = useTranslation('syllabus');
  const { readyChapterCount, chapterCount } = coverage;
  const label = t('readyChapters', { readyChapterCount, count: chapterCount });
  return (
    <div style={{ width: 170, lineHeight: 1 }}>
      <Caption>{label}</Caption>
      <Progress
        aria-label={label}
        size="small"
        showInfo={false}
        railColor="var(--track)"
        percent={(100 * readyChapterCount) / Math.max(chapterCount, 1)}
      />
    </div>
  );
}
