import { useUserData } from '../context/UserDataContext';
import { queueSubmission } from '../storage/examRequests';
import { getMockResultKey } from '../storage/mockResultQuery';
import { useCompletePlanTask } from './useCompletePlanTask';

/** Returns `submitExam()`, which queues the exam's draft and ticks that day's paper in the plan. */
export function useSubmitExam(resultId) {
  const userData = useUserData();
  const completePlanTask = useCompletePlanTask();

  return async function submitExam() {
    const result = userData.queryClient.getQueryData(getMockResultKey(resultId))?.data;
    const submission = await queueSubmission(userData, resultId);
    // A result that another device submitted has been ticked there.
    if (!submission || !result || result.state === 'submitted') return;
    if (submission.answers.length + result.answers.length === 0) return;
    await completePlanTask({ kind: 'paper', subject: result.subject }, new Date(submission.at));
  };
}
