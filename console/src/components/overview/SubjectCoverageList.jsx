import { useLocalizedName } from '@ashore/common/locales/useLocalizedName.js';
import { useTranslation } from 'react-i18next';
import { summarizeCoverage } from '../../domain/syllabus';
import { ReadinessBar } from '../syllabus/ReadinessBar';
import { Panel } from '../ui';
import { SubjectRow } from './SubjectRow';

const maxRowCount = 6;

export function SubjectCoverageList({ subjects, minQuestionCount }) {
  const { t } = useTranslation('overview');
  const localizeName = useLocalizedName();
  const rows = subjects
    .map((subject) => ({ subject, coverage: summarizeCoverage(subject.chapters) }))
    .sort((first, second) => second.coverage.publishedCount - first.coverage.publishedCount)
    .slice(0, maxRowCount);
  return (
    <Panel
      isFlush
      title={t('coverage')}
      description={t('syllabus:readyRule', { minQuestionCount })}
    >
      <div role="list">
        {rows.map(({ subject, coverage }) => (
          <SubjectRow
            key={subject.code}
            subjectCode={subject.code}
            title={localizeName(subject.name)}
            detail={t('syllabus:questionCount', { count: coverage.publishedCount })}
          >
            <ReadinessBar coverage={coverage} />
          </SubjectRow>
        ))}
      </div>
    </Panel>
  );
}
