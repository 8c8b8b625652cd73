import {
  buildMockPaper,
  buildMockResult,
  buildQuestion,
  buildQuestions,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as questionView from '../../components/question/QuestionView';
import {
  canSwipeBack,
  changeAppState,
  openKeyboard,
  pressBackButton,
  windowMetrics,
} from '../../testing/device';
import { mockExamClocks } from '../../testing/examClock';
import { openTab, press, renderApp } from '../../testing/renderApp';

const minuteMs = 60_000;
const twoHoursMs = 120 * minuteMs;
const singles = buildQuestions(2);
const fillIn = buildQuestion({ id: 'fill', type: 'fill', options: [], answer: ['42'] });

let clocks;

afterEach(() => clocks?.restore());

/** Starts a 60-minute paper. Each single's answer is B, and every question is worth 5 marks. */
async function startExam(questions = singles) {
  const server = createFakeServer({ mockPapers: [buildMockPaper(questions)] });
  clocks = mockExamClocks(server);
  const app = await renderApp({ server, services: { http: clocks.http } });
  await openTab('Question Bank');
  await press(/^Maths/, 'radio');
  await press('Mock exams');
  await press(/^Mock 1/);
  await press('Start the exam');
  await screen.findByRole('button', { name: 'Answer sheet' });
  return { ...app, result: server.state.mockResults[0] };
}

const chooseOption = (letter) => press(new RegExp(`^${letter}\\. `), 'radio');
const setOnline = (server, isOnline) => act(async () => server.setOnline(isOnline));
const findScore = (text) => screen.findByLabelText(`Score: ${text}`);
const getMinutesLeft = () => {
  const [, time] = screen.getByRole('timer').props['aria-label'].match(/^([\d:]+)/);
  return Math.round(time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) / 60);
};

async function submitPaper() {
  await press('Answer sheet');
  await press('Submit paper');
  await press('Submit now');
}

describe('answering', () => {
  test('only the final answer scores', async () => {
    await startExam();
    await chooseOption('A');
    await chooseOption('B');
    await press('Next');
    await chooseOption('B');
    await chooseOption('C');

    await submitPaper();

    expect(await findScore('5 of 10')).toBeOnTheScreen();
  });

  test('the answer sheet shows flags, and submitting names the number of blanks', async () => {
    await startExam();
    await press('Flag this question');

    await press('Answer sheet');
    expect(screen.getByLabelText('Question 1, not answered, flagged')).toBeOnTheScreen();
    await press('Submit paper');

    expect(screen.getByText('2 questions are still blank')).toBeOnTheScreen();
  });

  test('backgrounding the app sends the answers so far', async () => {
    const { result } = await startExam();
    await chooseOption('C');

    await changeAppState('background');

    await waitFor(() => expect(result.answers).toMatchObject([{ response: ['C'] }]));
  });

  test('a submission after a batch delivers the later answer', async () => {
    const { result } = await startExam();
    await chooseOption('C');
    await changeAppState('background');
    await changeAppState('active');
    await chooseOption('B');

    await submitPaper();

    const expected = { state: 'submitted', answers: [{ response: ['B'] }] };
    await waitFor(() => expect(result).toMatchObject(expected));
  });

  test('after a kill, Home resumes the exam offline with its answers', async () => {
    const { server, restartApp } = await startExam();
    await press('Next');
    await chooseOption('C');
    await setOnline(server, false);

    await restartApp();
    await press('Continue your exam, Mock 1');

    expect(await screen.findByText(/Question 2 of 2/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^C\. / })).toBeChecked();
  });

  test('Home resumes an exam that another device started', async () => {
    const answeredAt = new Date().toISOString();
    const answers = [{ questionId: singles[0].id, response: ['D'], answeredAt }];
    const mockResults = [buildMockResult(buildMockPaper(singles), { answers })];
    await renderApp({ server: createFakeServer({ mockResults }) });

    await press('Continue your exam, Mock 1');

    expect(await screen.findByRole('radio', { name: /^D\. / })).toBeChecked();
  });

  test('an offline submission shows its result, survives a kill and keeps its time', async () => {
    const { server, result, restartApp } = await startExam();
    await setOnline(server, false);
    await chooseOption('B');
    await submitPaper();
    await findScore('5 of 10');

    await restartApp();
    clocks.passTime(twoHoursMs);
    await setOnline(server, true);

    await waitFor(() => expect(result.state).toBe('submitted'));
    expect(result.answers).toMatchObject([{ response: ['B'] }]);
    expect(Date.parse(result.submittedAt) - Date.parse(result.startedAt)).toBeLessThan(minuteMs);
  });
});

describe('the clock', () => {
  test('text still being typed when time runs out is saved and scored', async () => {
    const { result } = await startExam([fillIn]);
    fireEvent.changeText(screen.getByLabelText('Your answer'), '4');

    clocks.passTime(60 * minuteMs + 200);
    fireEvent.changeText(screen.getByLabelText('Your answer'), '42');

    expect(await findScore('5 of 5')).toBeOnTheScreen();
    const expected = [{ response: ['42'], answeredAt: result.deadlineAt }];
    await waitFor(() => expect(result.answers).toMatchObject(expected));
  });

  describe.each([twoHoursMs, -twoHoursMs])('moving the device clock by %i ms', (shiftMs) => {
    test('changes nothing in the foreground, even offline', async () => {
      const { server } = await startExam();
      await setOnline(server, false);

      clocks.moveDeviceClock(shiftMs);
      await clocks.waitForTick();

      expect(getMinutesLeft()).toBe(60);
    });

    test('changes nothing from the background while online', async () => {
      await startExam();
      await changeAppState('background');
      clocks.moveDeviceClock(shiftMs);
      clocks.passTimeAsleep(10 * minuteMs);

      await changeAppState('active');
      await clocks.waitForTick();

      expect(getMinutesLeft()).toBe(50);
    });

    test('changes nothing across a restart while online', async () => {
      const { restartApp } = await startExam();
      clocks.moveDeviceClock(shiftMs);

      await restartApp();
      await clocks.waitForTick();

      expect(getMinutesLeft()).toBe(60);
    });
  });

  test('with a minute left, two minutes in the background offline end the exam', async () => {
    const { server } = await startExam();
    await chooseOption('B');
    await setOnline(server, false);
    clocks.passTime(59 * minuteMs);

    await changeAppState('background');
    clocks.passTimeAsleep(2 * minuteMs);
    await changeAppState('active');

    expect(await findScore('5 of 10')).toBeOnTheScreen();
    expect(screen.getByText('Time ran out, so your paper was submitted.')).toBeOnTheScreen();
  });

  test('time running out submits an exam that the student has left', async () => {
    const { result } = await startExam();
    await press('Close');
    await press('Leave');

    clocks.passTime(60 * minuteMs);

    await waitFor(() => expect(result.submittedAt).toBe(result.deadlineAt));
  });

  test('a tick does not render the question again', async () => {
    const questionViewSpy = jest.spyOn(questionView, 'QuestionView');
    await startExam();
    await clocks.waitForTick();
    const expected = questionViewSpy.mock.calls.length;

    clocks.passTime(5 * minuteMs);
    await clocks.waitForTick();

    expect(getMinutesLeft()).toBe(55);
    expect(expected).toBeGreaterThan(0);
    expect(questionViewSpy).toHaveBeenCalledTimes(expected);
  });
});

describe('on the phone', () => {
  test('going back asks first, and staying keeps the exam open', async () => {
    await startExam();

    await (Platform.OS === 'android' ? pressBackButton() : press('Close'));
    expect(screen.getByText('Leave the exam?')).toBeOnTheScreen();
    await press('Keep answering');

    expect(screen.getByText(/Question 1 of 2/)).toBeOnTheScreen();
  });

  test('swipe back is off during the exam', async () => {
    await startExam();

    expect(canSwipeBack()).toBe(false);
  });

  test('swipe back returns with the result, on iOS', async () => {
    await startExam();

    await submitPaper();
    await findScore('0 of 10');

    expect(canSwipeBack()).toBe(Platform.OS === 'ios');
  });

  test('the header clears the status bar and the footer rides above the keyboard', async () => {
    await startExam([fillIn]);
    const { top, bottom } = windowMetrics.insets;

    await openKeyboard('screen', 300);

    expect(screen.getByTestId('header')).toHaveStyle({ paddingTop: top });
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 - bottom });
  });
});
