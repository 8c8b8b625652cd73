import { buildProfile, createFakeServer } from '@ashore/dev/fakeServer';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { goBack, press, renderApp } from '../../testing/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Opens the form from Home, as a student whose exam date has passed. */
async function openEditProfile() {
  const examDate = '2020-12-26';
  const server = createFakeServer({ profile: buildProfile({ examDate }) });
  server.state.plan.examDate = examDate;
  await renderApp({ server });
  await press('Set a new goal');
  await screen.findByText('What’s your goal?');
  return server;
}

test('saving keeps the unchanged answers and returns with the new plan', async () => {
  const server = await openEditProfile();
  const { levels, variants } = server.state.profile;
  await press('Key', 'radio');
  await press('Next');
  await screen.findByText('Where are you now?');
  await press('Next');
  await press(/^Exam date/);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), addDays(new Date(), 30));

  await press('Save and update plan');

  expect(await screen.findByRole('heading', { name: 'Today’s tasks' })).toBeOnTheScreen();
  expect(server.state.profile).toMatchObject({ targetTier: 'key', levels, variants });
});

test('leaves at once when nothing has changed', async () => {
  await openEditProfile();

  await goBack();

  expect(await screen.findByRole('button', { name: 'Set a new goal' })).toBeOnTheScreen();
});

test('keeps unsaved changes when leaving is cancelled', async () => {
  await openEditProfile();
  await press('Key', 'radio');

  await goBack();
  await press('Keep editing');

  expect(screen.getByRole('radio', { name: 'Key' })).toBeChecked();
});

test('discards unsaved changes after confirmation', async () => {
  const server = await openEditProfile();
  await press('Key', 'radio');

  await goBack();
  await press('Discard');

  expect(await screen.findByRole('button', { name: 'Set a new goal' })).toBeOnTheScreen();
  expect(server.state.profile.targetTier).toBe('top');
});
