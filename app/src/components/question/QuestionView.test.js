import { buildQuestion } from '@ashore/dev/fakeServer';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { press } from '../../testing/renderApp';
import { renderComponent } from '../../testing/renderComponent';
import { QuestionView } from './QuestionView';

const hidden = { includeHiddenElements: true };
const withoutKey = { answer: undefined, acceptedAnswers: undefined, explanation: undefined };
const fillIn = { type: 'fill', options: [], answer: ['$\\frac{\\pi}{2}$'] };

function EditableQuestion({ fields }) {
  const [response, setResponse] = useState([]);
  return (
    <QuestionView
      question={buildQuestion(fields)}
      response={response}
      onChangeResponse={setResponse}
    />
  );
}

function renderEditable(fields) {
  renderComponent(<EditableQuestion fields={fields} />);
}

function listCheckedLetters(role) {
  return screen
    .getAllByRole(role, { checked: true })
    .map(({ props }) => props.accessibilityLabel[0]);
}

describe('choices', () => {
  test('a single choice keeps only the last option', async () => {
    renderEditable();
    await press(/^A\./, 'radio');
    await press(/^C\./, 'radio');
    expect(listCheckedLetters('radio')).toEqual(['C']);
  });

  test('a multiple choice toggles each option', async () => {
    renderEditable({ type: 'multi' });
    for (const name of [/^D\./, /^A\./, /^B\./, /^A\./]) await press(name, 'checkbox');
    expect(listCheckedLetters('checkbox')).toEqual(['B', 'D']);
  });

  test('eight options are lettered A to H', () => {
    renderEditable({ options: [...'12345678'] });
    expect(screen.getByRole('radio', { name: 'H. 8' })).toBeOnTheScreen();
  });

  test('feedback names the correct, wrong and missed options', () => {
    const question = buildQuestion({ type: 'multi', answer: ['A', 'B'], options: [...'wxyz'] });
    renderComponent(
      <QuestionView question={question} response={['A', 'C']} feedback={{ correct: false }} />,
    );
    expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
      'A. w, correct answer',
      'B. x, correct answer that you missed',
      'C. y, wrong answer',
      'D. z',
    ]);
  });
});

describe('blanks', () => {
  test('a maths blank drops spaces and has no autocorrect', async () => {
    renderEditable(fillIn);
    await userEvent.type(screen.getByLabelText('Your answer'), '1 / 2');
    expect(screen.getByDisplayValue('1/2')).toHaveProp('autoCorrect', false);
  });

  test('a symbol is inserted at the cursor', async () => {
    renderEditable(fillIn);
    const input = screen.getByLabelText('Your answer');
    fireEvent.changeText(input, '/2');
    fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 0, end: 0 } } });
    await press('Square root');
    await press('Pi');
    expect(input).toHaveDisplayValue('√π/2');
  });

  test('a language blank keeps spaces and has no symbol row', async () => {
    renderEditable({ ...fillIn, subject: 'english', answer: ['give up'] });
    await userEvent.type(screen.getByLabelText('Your answer'), 'give up');
    expect(screen.getByDisplayValue('give up')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pi' })).toBeNull();
  });

  test('each of several blanks gets its own verdict', () => {
    const question = buildQuestion({ ...fillIn, answer: ['3', '4'] });
    renderComponent(
      <QuestionView question={question} response={['3', '5']} feedback={{ correct: false }} />,
    );
    expect(screen.getByLabelText('3, correct answer')).toBeOnTheScreen();
    expect(screen.getByLabelText('5, wrong answer')).toBeOnTheScreen();
  });
});

describe('without an answer key', () => {
  test('the blanks are counted from the stem', () => {
    renderEditable({ ...fillIn, ...withoutKey, stem: 'a = ____, b = ____' });
    expect(screen.getAllByLabelText(/^Blank \d$/)).toHaveLength(2);
  });

  test('feedback is withheld', () => {
    renderComponent(
      <QuestionView question={buildQuestion(withoutKey)} response={['A']} feedback={{}} />,
    );
    expect(screen.getByRole('radio', { name: 'A. First option', checked: true })).toBeDisabled();
    expect(screen.queryByRole('heading')).toBeNull();
  });
});

describe('a passage', () => {
  const passage = { id: 'passage', text: 'It __1__ us to __2__ more.' };

  function renderSecondQuestionAfterFirst() {
    renderEditable({ id: 'first', passage, passageIndex: 1 });
    const firstScrollView = screen.getByTestId('passage-scroll');
    screen.rerender(<EditableQuestion fields={{ id: 'second', passage, passageIndex: 2 }} />);
    return firstScrollView;
  }

  test('stays mounted between its questions', () => {
    expect(renderSecondQuestionAfterFirst()).toBeOnTheScreen();
  });

  test('highlights the current cloze blank', () => {
    renderSecondQuestionAfterFirst();
    expect(screen.getByTestId('active-cloze-blank', hidden)).toHaveTextContent('2');
  });
});

test('a past question shows its year and paper', () => {
  renderEditable({ examYear: 2024, sourcePaper: 'Maths I' });
  expect(screen.getByText('2024 past paper')).toBeOnTheScreen();
  expect(screen.getByText('Maths I')).toBeOnTheScreen();
});
