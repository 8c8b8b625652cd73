import {
  buildCourse,
  buildHomework,
  buildQuestion,
  buildSession,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { changeAppState, openKeyboard, windowMetrics } from '../../testing/device';
import { goBack, openTab, press, renderApp } from '../../testing/renderApp';

const questions = [
  buildQuestion(),
  buildQuestion({
    id: 'question-2',
    type: 'written',
    options: [],
    answer: ['A proof'],
    points: 10,
  }),
];

function createServer(detail = buildHomework(questions)) {
  return createFakeServer({
    courses: [buildCourse({ isOwned: true })],
    sessions: [buildSession()],
    homework: [detail],
  });
}

async function openFromHome() {
  await press(/^Homework due/);
  await press(/Limit exercises/);
  await screen.findByText('Your answers');
}

async function openHomework(fields) {
  const app = await renderApp({ server: createServer(buildHomework(questions, fields)) });
  await openFromHome();
  return { ...app, stored: app.server.state.homework[0] };
}

async function openWrittenQuestion() {
  const app = await openHomework();
  await press('Question 2, not answered');
  await screen.findByLabelText('Your answer');
  return app;
}

async function answerAndSubmit() {
  await press('Start');
  await press(/^B\. /, 'radio');
  await press('Next');
  await press('Submit');
  await press('Submit now');
}

describe('finding homework', () => {
  it('is in its course’s Homework tab', async () => {
    await renderApp({ server: createServer() });
    await openTab('Courses');
    await press(/Calculus/);

    await press('Homework', 'radio');

    expect(await screen.findByText('Not started')).toBeOnTheScreen();
  });

  it('says so when no course has set any', async () => {
    await renderApp();
    await openTab('Question Bank');

    await press('Homework');

    expect(await screen.findByText('No homework yet')).toBeOnTheScreen();
  });
});

describe('a draft', () => {
  it('survives a restart offline and reaches the server on reconnect', async () => {
    const { server, stored, restartApp } = await openHomework();
    act(() => server.setOnline(false));
    await press('Start');
    await press(/^C\. /, 'radio');

    await restartApp();
    await openFromHome();
    expect(screen.getByRole('button', { name: 'Question 1, answered' })).toBeOnTheScreen();

    act(() => server.setOnline(true));
    await waitFor(() => expect(stored.answers[0].response).toEqual(['C']));
  });

  it('saves typed text when the app goes to the background', async () => {
    const { stored } = await openWrittenQuestion();
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'By induction');

    await changeAppState('background');

    await waitFor(() => expect(stored.answers[1].response).toEqual(['By induction']));
  });

  it('saves typed text on the back button', async () => {
    const { stored } = await openWrittenQuestion();
    fireEvent.changeText(screen.getByLabelText('Your answer'), 'By induction');

    await goBack();

    await waitFor(() => expect(stored.answers[1].response).toEqual(['By induction']));
  });

  it('keeps the footer above the home indicator', async () => {
    await openWrittenQuestion();

    expect(screen.getByTestId('screen-footer')).toHaveStyle({
      paddingBottom: windowMetrics.insets.bottom + 12,
    });
  });

  it('makes room for the keyboard', async () => {
    await openWrittenQuestion();

    await openKeyboard('screen', 300);

    expect(screen.getByTestId('screen')).toHaveStyle({
      paddingBottom: 300 - windowMetrics.insets.bottom,
    });
  });
});

describe('submitting', () => {
  it('shows the score and locks the answers', async () => {
    await openHomework();
    await answerAndSubmit();
    expect(await screen.findByLabelText('Scored 5 of 15')).toBeOnTheScreen();

    await press('See explanations');

    expect(await screen.findByText('Explanation of question-1')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^A\. / })).toBeDisabled();
  });

  it('shows Late after the due date', async () => {
    await openHomework({ dueAt: subDays(new Date(), 1).toISOString() });

    await answerAndSubmit();

    expect(await screen.findByText('Late')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const { server } = await openWrittenQuestion();
    act(() => server.setOnline(false));

    await press('Submit');

    expect(await screen.findByText('Submitting needs a connection')).toBeOnTheScreen();
  });

  it('shows the result when a retry follows a lost response', async () => {
    const { server } = await openHomework();
    server.loseNextResponse('POST /homework/:homeworkId/submission');
    await answerAndSubmit();

    await press('Try again');

    expect(await screen.findByLabelText('Scored 5 of 15')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('adds one from the camera', async () => {
    await openWrittenQuestion();

    await press('Take photo');

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('keeps a failed upload for Retry', async () => {
    const { server } = await openWrittenQuestion();
    const restoreRoute = server.fail('POST /homework/:homeworkId/answers/:questionId/photos');
    await press('Take photo');
    await screen.findByRole('button', { name: 'Retry' });
    restoreRoute();

    await press('Retry');

    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('offers Settings when the camera is denied', async () => {
    const { services } = await openWrittenQuestion();
    services.photoPicker.takePhoto.mockRejectedValue({ code: 'camera_denied' });

    await press('Take photo');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  it('is 24 hours before the due date by default', async () => {
    const { server } = await openHomework();

    await press('Remind me', 'switch');

    const findSave = () => server.requests.find(({ route }) => route.startsWith('PUT /reminders/'));
    await waitFor(() => expect(findSave().body).toMatchObject({ type: 'homework', leadMin: 1440 }));
  });

  it('ends on submission', async () => {
    const { services } = await openHomework();
    await press('Remind me', 'switch');
    await waitFor(async () => expect(await services.notifier.listScheduledIds()).toHaveLength(1));

    await answerAndSubmit();

    await waitFor(async () => expect(await services.notifier.listScheduledIds()).toEqual([]));
  });
});
