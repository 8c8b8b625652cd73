import { act, screen } from '@testing-library/react-native';
import { pressBackButton } from '../../testing/device';
import { goBack, press, renderApp } from '../../testing/renderApp';

const studyCheckbox = /^Done: Study: Dialectics/;

// The fake plan runs from Wednesday 3 March to Monday 22 March.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-03T04:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function openPlan() {
  const { server } = await renderApp();
  await press('Full plan');
  await screen.findByText('Completion by week');
  return server;
}

function countGenerations(server) {
  return server.requests.filter(({ route }) => route === 'POST /plans').length;
}

test('explains the largest share of the day', async () => {
  await openPlan();

  const expected = 'Maths I is shaky and worth 150 marks, so it gets 62% of each day.';
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a tick updates the chart’s text alternative', async () => {
  await openPlan();

  await press(studyCheckbox, 'checkbox');

  const expected = 'Week 1: 7%, Week 2: 0%, Week 3: 0%, Week 4: 0%';
  expect(await screen.findByRole('img', { name: expected })).toBeOnTheScreen();
});

test('shows the tasks of the selected day', async () => {
  await openPlan();
  await press(studyCheckbox, 'checkbox');

  await press(/^Thursday 4 March/, 'radio');

  expect(screen.getByRole('checkbox', { name: studyCheckbox })).not.toBeChecked();
});

test('disables the days and weeks before the plan', async () => {
  await openPlan();

  expect(screen.getByRole('radio', { name: /^Tuesday 2 March/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('moves to the next week and back to today', async () => {
  await openPlan();

  await press('Next week');
  expect(screen.getByRole('radio', { name: /^Monday 8 March/ })).toBeChecked();
  await press('Today');

  expect(screen.getByRole('radio', { name: /^Wednesday 3 March/ })).toBeChecked();
});

test('regenerates after confirmation', async () => {
  const server = await openPlan();
  server.state.profile.examDate = '2027-03-13';

  await press('Regenerate plan');
  await press('Regenerate');

  expect(await screen.findByText('10 days')).toBeOnTheScreen();
});

test('the back button cancels the confirmation', async () => {
  const server = await openPlan();
  await press('Regenerate plan');

  await pressBackButton();

  expect(screen.queryByText('Regenerate your plan?')).toBeNull();
  expect(countGenerations(server)).toBe(0);
});

test('regenerating offline fails with a retry and keeps the plan', async () => {
  const server = await openPlan();
  await act(async () => server.setOnline(false));

  await press('Regenerate plan');
  await press('Regenerate');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('20 days')).toBeOnTheScreen();
});

test('going back leads to Home', async () => {
  await openPlan();

  await goBack();

  expect(await screen.findByRole('heading', { name: 'Today’s tasks' })).toBeOnTheScreen();
});
