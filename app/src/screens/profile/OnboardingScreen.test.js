import { createFakeServer } from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { changeAppState } from '../../testing/device';
import { goBack, press, renderApp } from '../../testing/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const renderOnboarding = (server = createFakeServer({ profile: null })) => renderApp({ server });

async function chooseTarget() {
  await press('Top', 'radio');
  await press(/^Specialised subject/);
  await press('Computer science 408', 'radio');
}

async function openTimeStep() {
  await press('Next');
  await screen.findByText('Where are you now?');
  await press('Next');
  await screen.findByText('How long have you got?');
}

test('saves the answers of all three steps as the profile', async () => {
  const { server } = await renderOnboarding();
  await chooseTarget();
  await press('Next');
  const mathsLevels = within(await screen.findByLabelText('Level in Maths I'));
  await userEvent.press(mathsLevels.getByRole('radio', { name: '2, Shaky' }));
  await press('Next');
  await press('One hour more');
  await press('Generate my plan');

  await screen.findByText('Completion by week');
  expect(server.state.profile).toMatchObject({
    targetTier: 'top',
    track: 'academic',
    specialSubject: 'cs-408',
    levels: { politics: 3, english: 3, maths: 2, 'cs-408': 3 },
    variants: { english: 'english-1', maths: 'maths-1' },
    hoursPerDay: 7,
  });
});

test('going back from the generated plan leads to Home', async () => {
  await renderOnboarding();
  await chooseTarget();
  await openTimeStep();
  await press('Generate my plan');
  await screen.findByText('Completion by week');

  await press('Back');

  expect(await screen.findByRole('heading', { name: 'Today’s tasks' })).toBeOnTheScreen();
});

test('names the missing answers instead of advancing', async () => {
  await renderOnboarding();

  await press('Next');

  expect(await screen.findByText('Choose a target school.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your specialised subject.')).toBeOnTheScreen();
});

test('changing the track presets the papers again', async () => {
  await renderOnboarding();
  await chooseTarget();

  await press('Professional', 'radio');

  expect(screen.getByRole('radio', { name: 'Maths II' })).toBeChecked();
});

test('saves edited papers', async () => {
  const { server } = await renderOnboarding();
  await chooseTarget();
  await press('Remove Politics');
  await press('Remove Maths');
  await press('Add a paper');
  await press('Maths', 'radio');
  await press('English II', 'radio');
  await openTimeStep();
  await press('Generate my plan');

  await screen.findByText('Completion by week');
  expect(Object.keys(server.state.profile.levels)).toEqual(['english', 'cs-408', 'maths']);
  expect(server.state.profile.variants).toEqual({ english: 'english-2', maths: 'maths-1' });
});

test('requires at least one paper', async () => {
  await renderOnboarding();
  await chooseTarget();

  for (const name of ['Politics', 'English', 'Maths', 'CS 408']) await press(`Remove ${name}`);

  expect(await screen.findByText('Add at least one paper.')).toBeOnTheScreen();
});

test('a past exam date shows an error and saves nothing', async () => {
  const { server } = await renderOnboarding();
  await chooseTarget();
  await openTimeStep();
  await press(/^Exam date/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), subDays(new Date(), 1));
  await press('Generate my plan');

  expect(await screen.findByText('The exam date must be after today.')).toBeOnTheScreen();
  expect(server.state.profile).toBeNull();
});

test('a failed generation keeps the answers and can be retried', async () => {
  const { server } = await renderOnboarding();
  const restoreRoute = server.fail('POST /plans');
  await chooseTarget();
  await openTimeStep();
  await press('Generate my plan');
  await screen.findByRole('button', { name: 'Retry' });
  restoreRoute();

  await press('Retry');

  expect(await screen.findByText('Completion by week')).toBeOnTheScreen();
});

test('going back returns to the previous step with its answers', async () => {
  await renderOnboarding();
  await chooseTarget();
  await press('Next');
  await screen.findByText('Where are you now?');

  await goBack();

  expect(await screen.findByRole('radio', { name: 'Top' })).toBeChecked();
});

test('backgrounding keeps the current step', async () => {
  await renderOnboarding();
  await chooseTarget();
  await openTimeStep();

  await changeAppState('background');
  await changeAppState('active');

  expect(screen.getByRole('heading', { name: 'Step 3 of 3' })).toBeOnTheScreen();
});

test('says that generating needs a connection while offline', async () => {
  const { server } = await renderOnboarding();
  await chooseTarget();

  await act(async () => server.setOnline(false));

  expect(await screen.findByText(/Reconnect to generate your plan/)).toBeOnTheScreen();
});

test('offers a retry when the subjects fail to load', async () => {
  const server = createFakeServer({ profile: null });
  const restoreRoute = server.fail('GET /subjects');
  await renderOnboarding(server);
  await screen.findByText('Couldn’t load the subjects');
  restoreRoute();

  await press('Try again');

  expect(await screen.findByText('What’s your goal?')).toBeOnTheScreen();
});

test('signs out', async () => {
  await renderOnboarding();
  await screen.findByText('What’s your goal?');

  await press('Sign out');

  expect(await screen.findByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
});
