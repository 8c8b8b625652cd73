import { useTranslation } from 'react-i18next';
import { summarizeCoverage } from '../../domain/syllabus';
import { useLocalizedName } from '../../hooks/useLocalizedName';
import { ReadinessBar } from '../syllabus/ReadinessBar';
import { Panel } from '../ui';
import { SubjectRow } from './SubjectRow';

export function SubjectCoverageList({ subjects, minQuestionCount }) {
  const { t } = useTranslation('overview');
  const localizeName = useLocalizedName();
  return (
    <Panel
      isFlush
      title={t('coverage')}
      description={t('syllabus:readyRule', { minQuestionCount })}
    >
      <div role="list">
        {subjects.map((subject) => {
          const coverage = summarizeCoverage(subject.chapters);
          return (
            <SubjectRow
              key={subject.code}
              subjectCode={subject.code}
              title={localizeName(subject.name)}
              detail={t('syllabus:questionCount', { count: coverage.publishedCount })}
            >
              <ReadinessBar coverage={coverage} />
            </SubjectRow>
          );
        })}
      </div>
    </Panel>
  );
}
