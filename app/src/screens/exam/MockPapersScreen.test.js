import {
  buildMockPaper,
  buildMockResult,
  buildQuestion,
  buildQuestions,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { act, screen, waitFor } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../../testing/renderApp';

const written = { id: 'written', type: 'written', options: [], answer: ['A proof'], points: 10 };
const questions = [...buildQuestions(2), buildQuestion(written)];
const paper = buildMockPaper(questions);

/** A submitted result from `dayOfMonth` January, with one letter for each single. B is right. */
function buildFinishedResult(dayOfMonth, letters, fields) {
  const getTime = (hour) => new Date(Date.UTC(2026, 0, dayOfMonth, hour)).toISOString();
  return buildMockResult(paper, {
    id: `result-${dayOfMonth}`,
    state: 'submitted',
    startedAt: getTime(4),
    submittedAt: getTime(5),
    deadlineAt: getTime(7),
    answers: letters.map((letter, index) => ({
      questionId: questions[index].id,
      response: [letter],
      answeredAt: getTime(4),
    })),
    ...fields,
  });
}

async function openPaperList(server) {
  await renderApp({ server });
  await openTab('Question Bank');
  await press(/^Maths/, 'radio');
  await press('Mock exams');
}

async function openLatestResult(mockResults) {
  const server = createFakeServer({ mockPapers: [paper], mockResults });
  await openPaperList(server);
  await press(/^Mock 1/);
  await press(new RegExp(`^\\w+ ${mockResults.length} Jan`));
  await screen.findByText('Score by section');
  return server;
}

describe('the paper list', () => {
  test('shows the state and the best score', async () => {
    const mockResults = [buildFinishedResult(1, ['B', 'B']), buildFinishedResult(2, ['A', 'B'])];

    await openPaperList(createFakeServer({ mockPapers: [paper], mockResults }));

    expect(await screen.findByLabelText(/Sat 2 times, Best 10 \/ 20$/)).toBeOnTheScreen();
  });

  test('omits the papers of another variant', async () => {
    await openPaperList(createFakeServer({ mockPapers: [{ ...paper, variant: 'maths-2' }] }));

    expect(await screen.findByText('No papers in this subject yet')).toBeOnTheScreen();
  });

  test('opens the result of a paper that is no longer published', async () => {
    await openPaperList(createFakeServer({ mockResults: [buildFinishedResult(1, ['B', 'B'])] }));

    await press(/Mock 1/);

    expect(await screen.findByText('Score by section')).toBeOnTheScreen();
  });

  test('offers a retry when it cannot be loaded', async () => {
    const server = createFakeServer({ mockPapers: [paper] });
    const restoreRoute = server.fail('GET /mock-papers');
    await openPaperList(server);
    await screen.findByText('Couldn’t load this page');

    restoreRoute();
    await press('Try again');

    expect(await screen.findByText('Mock 1')).toBeOnTheScreen();
  });

  test('the briefing says that starting needs a connection', async () => {
    const server = createFakeServer({ mockPapers: [paper] });
    await openPaperList(server);
    await press(/^Mock 1/);

    await act(async () => server.setOnline(false));

    expect(screen.getByText('Starting needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start the exam' })).toBeDisabled();
  });
});

describe('the result', () => {
  test('a cell of the grid opens its explanation', async () => {
    await openLatestResult([buildFinishedResult(1, ['B', 'A'])]);

    await press('Question 2, wrong');

    expect(await screen.findByText('Not quite. The answer is B')).toBeOnTheScreen();
  });

  test('a self-mark is sent, and shown apart from the objective score', async () => {
    const server = await openLatestResult([buildFinishedResult(1, ['B', 'A'])]);

    await press('Mark 1 written');
    await press('Full', 'radio');
    await press('Back to result');

    expect(await screen.findByText('5 + 10 marked by you')).toBeOnTheScreen();
    const [result] = server.state.mockResults;
    await waitFor(() => expect(result.selfMarks).toMatchObject([{ points: 10 }]));
  });

  test('shows the rank', async () => {
    const rank = { studentCount: 1204, lowerCount: 820 };

    await openLatestResult([buildFinishedResult(1, ['B', 'B'], { rank })]);

    expect(screen.getByText('Ahead of 68% of 1,204 students')).toBeOnTheScreen();
  });

  test('shows the trend over earlier results', async () => {
    await openLatestResult([
      buildFinishedResult(1, ['A', 'B']),
      buildFinishedResult(2, ['B', 'B']),
    ]);

    expect(screen.getByLabelText('1 Jan 25%, 2 Jan 50%')).toBeOnTheScreen();
  });
});
