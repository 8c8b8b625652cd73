// Traces each figure on the bank, Insights and the summary to the attempts in `history`.
import {
  buildAttempt,
  buildQuestion,
  buildQuestions,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { act, screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../../testing/renderApp';

const limits = buildQuestions(11, { examYear: 2026 }, 'limits');
const matrices = [2020, 2021, 2022, 2023, 2024].flatMap((examYear) =>
  buildQuestions(2, { chapter: 'matrices', examYear }, `matrices-${examYear}`),
);

function buildAttempts(questions, date, correctCount) {
  return questions.map((question, index) =>
    buildAttempt(question, { correct: index < correctCount, at: `${date}T02:0${index}:00Z` }),
  );
}

// Ten answers weigh 0.5^(0/20) + … + 0.5^(9/20) = 8.598, of which the oldest two weigh 1.490.
// Limits: (1.490 + 1) / (8.598 + 2) = 23%. Matrices: (8.598 + 1) / (8.598 + 2) = 91%.
const history = [
  ...buildAttempts(limits.slice(0, 10), '2027-02-22', 2),
  ...buildAttempts(matrices.slice(0, 5), '2027-03-02', 5),
  ...buildAttempts(matrices.slice(5), '2027-03-03', 5),
];

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-03T04:00:00Z') }));
afterEach(() => jest.useRealTimers());

const createServer = (attempts = history) =>
  createFakeServer({ questions: [...limits, ...matrices], attempts: [...attempts] });
const findFigure = (name, role = 'group') => screen.findByRole(role, { name });

async function openMaths() {
  await openTab('Question Bank');
  await press('Maths I', 'radio');
}

async function renderMaths(server = createServer()) {
  const app = await renderApp({ server });
  await openMaths();
  await screen.findByText(/saved offline/);
  return app;
}

async function renderInsights(server) {
  const app = await renderMaths(server);
  await press('Insights');
  return app;
}

describe('the bank', () => {
  test('shows a chapter’s mastery with its Weak and Rising badges', async () => {
    await renderMaths();

    const name = 'Practise Limits and continuity, 23% mastery · 10/11, Weak, Rising';
    expect(await findFigure(name, 'button')).toBeOnTheScreen();
  });

  test('calls nothing new on a first visit', async () => {
    await renderMaths();

    expect(screen.queryByText(/since your last visit/)).toBeNull();
  });

  test('offers the questions that were published since the last visit', async () => {
    const { server, restartApp } = await renderMaths();
    server.state.questions.push(buildQuestion({ id: 'new', publishedAt: '2027-03-03T00:00:00Z' }));

    await restartApp();
    await openMaths();
    await screen.findByText('1 question is new or updated since your last visit.');
    await press('Practise');

    expect(await screen.findByText('1 / 1')).toBeOnTheScreen();
  });
});

describe('Insights', () => {
  // The typical ability is 0.571. Limits, Matrices and the unanswered Series have 50 marks each:
  // 50 × (0.387 + 0.769 + 0.571) = 86.4, with a standard deviation of 18.0.
  const mathsEstimate = 'Maths I, 86 / 150, Likely 57–116 · 20 answers, Target 125';

  test('estimates a score and its range against the target', async () => {
    await renderInsights();

    expect(await findFigure(mathsEstimate)).toBeOnTheScreen();
  });

  test('gives no estimate from 19 answers', async () => {
    await renderInsights(createServer(history.slice(1)));

    expect(await findFigure('Maths I, Answer 1 more question, Target 125')).toBeOnTheScreen();
  });

  test('starts a practice in the weakest chapter with one tap', async () => {
    await renderInsights();

    await press('Practise Limits and continuity, 23% mastery, Maths I · 10 answers');

    expect(await screen.findByText('1 / 11')).toBeOnTheScreen();
  });

  test('charts the accuracy of each week', async () => {
    await renderInsights();

    expect(await findFigure('24 Feb 20%, 3 Mar 100%', 'img')).toBeOnTheScreen();
  });

  test('counts study days and the streak', async () => {
    await renderInsights();

    expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
    expect(screen.getByText('3 days in all')).toBeOnTheScreen();
    expect(await findFigure('Studied on 3 of the last 28 days', 'img')).toBeOnTheScreen();
  });

  // The latest three papers, 2023, 2024 and 2026, have 11 questions on Limits and 4 on Matrices.
  test('shows each chapter’s share of the past papers', async () => {
    await renderInsights();

    expect(
      await findFigure('Limits and continuity, 73%, Rising, 0% in earlier papers'),
    ).toBeOnTheScreen();
    expect(await findFigure('Matrices, 27%, 100% in earlier papers')).toBeOnTheScreen();
  });

  test('shows the same figures after a restart without a network', async () => {
    const { server, restartApp } = await renderInsights();
    await findFigure(mathsEstimate);
    act(() => server.setOnline(false));

    await restartApp();
    await openMaths();
    await press('Insights');

    expect(await findFigure(mathsEstimate)).toBeOnTheScreen();
  });

  test('shows the figures offline on its first visit', async () => {
    const { server, restartApp } = await renderMaths();
    act(() => server.setOnline(false));

    await restartApp();
    await openMaths();
    await press('Insights');

    expect(await findFigure(mathsEstimate)).toBeOnTheScreen();
  });

  test('asks a student without attempts to practise', async () => {
    await renderInsights(createServer([]));

    expect(await screen.findByText('Nothing to measure yet')).toBeOnTheScreen();
  });

  test('says so when the results cannot be loaded', async () => {
    const server = createServer();
    server.fail('GET /question-results');

    await renderInsights(server);

    expect(await screen.findByText('Couldn’t load your insights')).toBeOnTheScreen();
  });
});

// The unseen question comes first: (1 + 0.966 × 1.490 + 1) / (1 + 0.966 × 8.598 + 2) = 30%.
test('the summary shows how an unsent answer moved its chapter', async () => {
  const { server } = await renderMaths();
  await findFigure(/23% mastery/, 'button');
  act(() => server.setOnline(false));
  await press(/^Practise Limits/);

  await press(/^B\. /, 'radio');
  await press('Submit');
  await press('Answer sheet');
  await press('Finish');
  await press('Finish anyway');

  expect(await findFigure('Limits and continuity, 1 / 1, +7, Mastery 23% → 30%')).toBeOnTheScreen();
});
