import { useState } from 'react';
import { findWeekIndex, listTasksOn, pickDateInWeek } from '../../domain/plan';
import { CompletionCard } from './CompletionCard';
import { ExamOverCard } from './ExamOverCard';
import { PhaseCard } from './PhaseCard';
import { PlanUpdateCard } from './PlanUpdateCard';
import { StrategyCard } from './StrategyCard';
import { TaskList } from './TaskList';
import { WeekNavigator } from './WeekNavigator';

/** The phases, the weekly chart and the tasks of one day, which follows today until one is chosen. */
export function PlanOverview({ plan, today }) {
  const [chosenDate, setChosenDate] = useState(null);
  const targetDate = chosenDate ?? today;
  const weekIndex = findWeekIndex(plan, targetDate);
  const selectedDate = pickDateInWeek(plan.weeks[weekIndex], targetDate);

  return (
    <>
      {today < plan.examDate && <PlanUpdateCard plan={plan} today={today} />}
      {today < plan.examDate ? (
        <PhaseCard plan={plan} today={today} />
      ) : (
        <ExamOverCard isExamDay={today === plan.examDate} />
      )}
      <CompletionCard plan={plan} today={today} weekIndex={weekIndex} />
      <WeekNavigator
        plan={plan}
        today={today}
        selectedDate={selectedDate}
        onSelect={setChosenDate}
      />
      <TaskList tasks={listTasksOn(plan, selectedDate)} />
      <StrategyCard plan={plan} today={today} />
    </>
  );
}
