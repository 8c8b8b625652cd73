import { ContinueExamCards } from '../../components/exam/ContinueExamCards';
import { CountdownHero } from '../../components/home/CountdownHero';
import { Greeting } from '../../components/home/Greeting';
import { NextClass } from '../../components/home/NextClass';
import { StatTiles } from '../../components/home/StatTiles';
import { TodayTasks } from '../../components/home/TodayTasks';
import { ExamOverCard } from '../../components/plan/ExamOverCard';
import { PlanFallback } from '../../components/plan/PlanFallback';
import { ContinuePracticeCard } from '../../components/practice/ContinuePracticeCard';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Screen } from '../../components/ui';
import { listTasksOn } from '../../domain/plan';
import { usePlan } from '../../hooks/usePlan';
import { useRefresh } from '../../hooks/useRefresh';
import { useToday } from '../../hooks/useToday';

export function HomeScreen() {
  const refresh = useRefresh();
  const planQuery = usePlan();
  const today = useToday();
  const plan = planQuery.data;
  const tasks = plan ? listTasksOn(plan, today) : [];

  return (
    <Screen onRefresh={refresh}>
      <OfflineBanner />
      <Greeting today={today} />
      <ContinueExamCards />
      {!plan && <PlanFallback planQuery={planQuery} />}
      {plan && today < plan.examDate && <CountdownHero plan={plan} today={today} />}
      {plan && today >= plan.examDate && <ExamOverCard isExamDay={today === plan.examDate} />}
      <NextClass />
      <ContinuePracticeCard />
      {!planQuery.isLoading && <StatTiles tasks={tasks} />}
      {tasks.length > 0 && <TodayTasks tasks={tasks} />}
    </Screen>
  );
}
