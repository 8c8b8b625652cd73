export const getMockResultKey = (resultId) => ['mockResult', resultId];
export const getMockQuestionsKey = (resultId) => ['mockQuestions', resultId];

/** Stores a fetched result's questions and figures, and returns the rest for its snapshot. */
export async function storeResultQuestions(
  { exams, figures, queryClient },
  { questions, ...result },
) {
  await exams.writeQuestions(result.id, questions);
  queryClient.setQueryData(getMockQuestionsKey(result.id), questions);
  await figures.addQuestions(questions);
  figures.downloadPending();
  return result;
}
