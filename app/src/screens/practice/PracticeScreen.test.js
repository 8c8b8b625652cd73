import {
  buildAttempt,
  buildQuestion,
  buildQuestions,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { changeAppState, openKeyboard, pressBackButton } from '../../testing/device';
import { listRerenderedTexts } from '../../testing/listRerenderedTexts';
import { openTab, press, renderApp } from '../../testing/renderApp';

const written = { type: 'written', options: [], answer: ['The model answer'], points: 10 };
const formulaFillIn = {
  type: 'fill',
  options: [],
  answer: ['$\\frac{1}{2}$.'],
  acceptedAnswers: [['1/2', '0.5']],
};

async function openMathsBank(state) {
  const app = await renderApp({ server: createFakeServer(state) });
  await openTab('Question Bank');
  await press(/^Maths/, 'radio');
  await screen.findByText(/saved offline/);
  return app;
}

async function startPractice(questions) {
  const app = await openMathsBank({ questions });
  await press('Practice 20');
  await screen.findByRole('button', { name: 'Answer sheet' });
  return app;
}

async function submitOption(letter) {
  await press(new RegExp(`^${letter}\\. `), 'radio');
  await press('Submit');
}

function typeAnswer(text) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
}

function expectAttempts(server, expected) {
  return waitFor(() => expect(server.state.attempts).toMatchObject(expected));
}

describe('answering', () => {
  test('a wrong answer shows the key and explanation, with an error haptic', async () => {
    const { services } = await startPractice([buildQuestion()]);
    await submitOption('A');

    expect(await screen.findByText('Not quite. The answer is B')).toBeOnTheScreen();
    expect(screen.getByText('Explanation of question-1')).toBeOnTheScreen();
    expect(await screen.findByText('In notebook')).toBeOnTheScreen();
    expect(services.haptics.notifyError).toHaveBeenCalledTimes(1);
  });

  test('Submit is disabled until an option is chosen', async () => {
    await startPractice([buildQuestion()]);
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  test('an accepted form of a formula is correct without self-marking', async () => {
    await startPractice([buildQuestion(formulaFillIn)]);
    typeAnswer('０．５');
    await press('Submit');
    expect(await screen.findByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  });

  test('another form of a formula is sent with the student’s mark', async () => {
    const { server } = await startPractice([buildQuestion(formulaFillIn)]);
    typeAnswer('2/4');
    await press('Submit');
    await press('I was right');
    await expectAttempts(server, [{ response: ['2/4'], selfMarkedCorrect: true }]);
  });

  test('a written answer under 60% of the marks is wrong', async () => {
    const { server } = await startPractice([buildQuestion(written)]);
    await press('Model answer');
    await press('Half', 'radio');
    await press('Save my mark');

    expect(await screen.findByText('In notebook')).toBeOnTheScreen();
    await expectAttempts(server, [{ selfMarkedPoints: 5 }]);
  });

  test('an attempt that cannot be stored shows no verdict and keeps the choice', async () => {
    const { services } = await startPractice([buildQuestion()]);
    await press(/^B\. /, 'radio');
    jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk is full'));
    await press('Submit');

    expect(await screen.findByText(/^Couldn’t save on this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'B. Second option', checked: true })).toBeEnabled();
  });
});

describe('leaving', () => {
  test('a killed app resumes with the typed text', async () => {
    const { restartApp } = await startPractice([
      buildQuestion(),
      buildQuestion({ ...written, id: 'essay' }),
    ]);
    await submitOption('B');
    await press('Next');
    typeAnswer('Half a sentence');
    await screen.findByDisplayValue('Half a sentence');

    await restartApp();
    await press(/^Continue practice.*1 of 2 answered/);

    expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
  });

  test('a new practice asks before it discards typed text', async () => {
    await startPractice([buildQuestion(written)]);
    typeAnswer('Half a sentence');
    await press('Close');
    await press('Practice 20');
    await press('Continue last practice');

    expect(await screen.findByDisplayValue('Half a sentence')).toBeOnTheScreen();
  });
});

describe('on a phone', () => {
  test('the keyboard lifts the footer', async () => {
    await startPractice([buildQuestion(formulaFillIn)]);
    await openKeyboard('screen', 334);
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 300 });
  });

  test('the back button closes the answer sheet, not the practice', async () => {
    await startPractice([buildQuestion()]);
    await press('Answer sheet');
    await pressBackButton();

    expect(screen.queryByTestId('bottom-sheet')).toBeNull();
    expect(screen.getByText('Stem of question-1')).toBeOnTheScreen();
  });

  test('going back keeps the choice for Continue', async () => {
    await startPractice([buildQuestion()]);
    await press(/^C\. /, 'radio');
    await (Platform.OS === 'android' ? pressBackButton() : press('Close'));
    await press(/^Continue practice/);

    expect(await screen.findByRole('radio', { name: /^C\. /, checked: true })).toBeOnTheScreen();
  });

  test('a sync on return from the background does not change the open question', async () => {
    const { server } = await startPractice([buildQuestion()]);
    await changeAppState('background');
    server.state.questions.push(buildQuestion({ version: 2, answer: ['C'] }));
    await changeAppState('active');
    await submitOption('B');

    expect(await screen.findByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
    await expectAttempts(server, [{ questionVersion: 1 }]);
  });
});

describe('finishing', () => {
  test('the answer sheet opens another question', async () => {
    await startPractice(buildQuestions(3));
    await press('Answer sheet');
    await press('Question 3, not answered');
    expect(await screen.findByRole('heading', { name: '3 / 3' })).toBeOnTheScreen();
  });

  test('a skipped question is confirmed and makes no attempt', async () => {
    const { server } = await startPractice(buildQuestions(2));
    await submitOption('B');
    await press('Next');
    await press('Skip this question');
    await press('Finish anyway');

    expect(await screen.findByText('1 right · 0 wrong · 1 skipped')).toBeOnTheScreen();
    await expectAttempts(server, [{ response: ['B'] }]);
  });

  test('the summary reopens an explanation', async () => {
    await startPractice([buildQuestion()]);
    await submitOption('A');
    await press('Finish');
    await press('Question 1, wrong');

    expect(await screen.findByText('Explanation of question-1')).toBeOnTheScreen();
  });

  test('the summary leads to the notebook', async () => {
    await startPractice([buildQuestion()]);
    await submitOption('A');
    await press('Finish');
    await press('Open notebook');

    expect(await screen.findByText('1 to review')).toBeOnTheScreen();
  });
});

describe('the cost of an answer', () => {
  test('the tasks on the covered Home screen are not rendered again', async () => {
    const { server } = await startPractice([buildQuestion()]);
    expect(screen.getByText('Today’s tasks', { includeHiddenElements: true })).toBeTruthy();

    const texts = await listRerenderedTexts(async () => {
      await submitOption('A');
      await expectAttempts(server, [{ response: ['A'] }]);
    });

    expect(texts).not.toContain('Today’s tasks');
  });

  test('the notebook is not downloaded again', async () => {
    const { server } = await startPractice(buildQuestions(2));
    const countFetches = () =>
      server.requests.filter(({ route }) => route === 'GET /wrong-items').length;
    const expected = countFetches();

    await submitOption('A');
    await press('Next');
    await submitOption('A');
    await expectAttempts(server, [{ response: ['A'] }, { response: ['A'] }]);

    expect(countFetches()).toBe(expected);
  });
});

describe('mistakes', () => {
  test('Wrong only takes the notebook’s questions', async () => {
    const questions = buildQuestions(3);
    await openMathsBank({ questions, attempts: [buildAttempt(questions[1])] });
    await press('Wrong only', 'switch');
    await press('Practice 20');

    expect(await screen.findByText('Stem of question-2')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '1 / 1' })).toBeOnTheScreen();
  });

  test('Wrong only says so when there are none', async () => {
    await openMathsBank({ questions: buildQuestions(1) });
    await press('Wrong only', 'switch');
    await press('Practice 20');

    expect(await screen.findByText('No mistakes to redo')).toBeOnTheScreen();
  });

  test('a notebook redo counts towards mastery', async () => {
    const question = buildQuestion();
    await openMathsBank({ questions: [question], attempts: [buildAttempt(question)] });
    await press(/^Notebook/);
    await press('Review');
    await submitOption('B');

    expect(await screen.findByText('One more correct redo to master it')).toBeOnTheScreen();
  });
});
