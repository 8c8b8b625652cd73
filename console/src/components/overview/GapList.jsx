import { CheckOutlined } from '@ant-design/icons';
import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { useTranslation } from 'react-i18next';
import { listGaps } from '../../domain/syllabus';
import { GapBadges } from '../syllabus/GapBadges';
import { EmptyState, Panel } from '../ui';
import { SubjectRow } from './SubjectRow';

const maxRowCount = 6;

export function GapList({ subjects, minQuestionCount }) {
  const { t } = useTranslation('overview');
  const localizeName = useLocalizedName();
  const gaps = listGaps(subjects);
  if (gaps.length === 0) {
    return (
      <Panel title={t('gaps')}>
        <EmptyState icon={<CheckOutlined />} tone="success" title={t('syllabus:noGaps')} />
      </Panel>
    );
  }
  return (
    <Panel isFlush title={t('gaps')} description={t('gapCount', { count: gaps.length })}>
      <div role="list">
        {gaps.slice(0, maxRowCount).map(({ subject, chapter }) => (
          <SubjectRow
            key={chapter.id}
            subjectCode={subject.code}
            title={localizeName(chapter.name)}
            detail={t('gapDetail', {
              subject: localizeName(subject.name),
              weight: chapter.weight,
            })}
          >
            <GapBadges chapter={chapter} minQuestionCount={minQuestionCount} />
          </SubjectRow>
        ))}
      </div>
    </Panel>
  );
}
