import {
  changeType,
  createContent,
  createGroupContent,
  listMissingFields,
  removeOption,
  toRequestContent,
} from './question';

const choice = createContent({
  type: 'multi',
  stem: 'Pick',
  options: ['w', 'x', 'y', 'z'],
  answer: ['B', 'D'],
});

test('a rejected row loses an answer letter that names no option', () => {
  const actual = createContent({ type: 'single', options: ['x', 'y'], answer: ['C'] });

  expect(actual.answer).toEqual([]);
});

test('each blank has a list of accepted forms', () => {
  const actual = createContent({ type: 'fill', answer: ['1', '2'], acceptedAnswers: [['one']] });

  expect(actual.acceptedAnswers).toEqual([['one'], []]);
});

test('removing an earlier option keeps the answer on the same texts', () => {
  expect(removeOption(choice, 0)).toMatchObject({ options: ['x', 'y', 'z'], answer: ['A', 'C'] });
});

test('removing a correct option takes it out of the answer', () => {
  expect(removeOption(choice, 3).answer).toEqual(['B']);
});

test('a change to single choice does not guess which of several keys stays', () => {
  expect(changeType(choice, 'single')).toMatchObject({ options: choice.options, answer: [] });
});

test('a change to fill-in does not turn letters into keys', () => {
  expect(changeType(choice, 'fill')).toMatchObject({ options: [], answer: [''] });
});

test('white space does not fill a field', () => {
  const content = { ...choice, stem: ' ', options: ['x', '\n'], answer: [] };

  expect(listMissingFields(content)).toEqual(['stem', 'options', 'answer']);
});

test('a request leaves out the fields that are not set', () => {
  expect(Object.values(toRequestContent(choice))).not.toContain(null);
});

test('the first question of a new passage is number 1', () => {
  expect(toRequestContent({ ...choice, passage: 'Text' }).passageIndex).toBe(1);
});

test('the next question of a pool has its options and the next number, but no answer', () => {
  const actual = createGroupContent(
    { ...choice, passage: 'Text', passageIndex: 2 },
    { sharesOptions: true },
  );

  expect(actual).toMatchObject({
    passage: 'Text',
    passageIndex: 3,
    stem: '',
    options: choice.options,
    answer: [],
  });
});
