/** Creates and publishes a paper as `editorApi`, and returns its id. `content` is a MockPaperInput. */
export async function publishPaper(editorApi, content) {
  const { id } = (await editorApi.post('/staff/mock-papers', content)).data;
  await editorApi.put(`/staff/mock-papers/${id}/publication`);
  return id;
}

/** Returns a section of `questions`, which share one type, worth `points` each. */
export function buildSection(name, points, questions) {
  return { name, type: questions[0].type, points, questions: questions.map(({ id }) => ({ id })) };
}

/** Returns a right or a wrong response to a choice or a fill-in. */
export function buildResponse(question, isCorrect) {
  if (question.type === 'fill') {
    return question.acceptedAnswers.map((forms) => (isCorrect ? forms.at(-1) : '0.01'));
  }
  if (isCorrect) return question.answer;
  return question.answer.join('') === 'B' ? ['C'] : ['B'];
}
