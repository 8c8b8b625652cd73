import { useTranslation } from 'react-i18next';
import { HomeworkFallback } from '../../components/homework/HomeworkFallback';
import { HomeworkRunner } from '../../components/homework/HomeworkRunner';
import { Header, Screen } from '../../components/ui';
import { useHomework } from '../../hooks/useHomework';

/** The route's parameters are `homeworkId` and the `index` of the first question to show. */
export function HomeworkQuestionsScreen({ route }) {
  const { t } = useTranslation('homework');
  const query = useHomework(route.params.homeworkId);
  if (query.data) return <HomeworkRunner query={query} initialIndex={route.params.index} />;
  return (
    <Screen header={<Header title={t('title')} />}>
      <HomeworkFallback query={query} />
    </Screen>
  );
}
