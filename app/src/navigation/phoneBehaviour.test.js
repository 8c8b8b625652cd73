import {
  buildCourse,
  buildHomework,
  buildQuestions,
  buildSession,
  createFakeServer,
} from '@ashore/dev/fakeServer';
import { screen, waitFor } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { canSwipeBack, pullToRefresh } from '../testing/device';
import { openTab, press, renderApp } from '../testing/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => useReducedMotion.mockReturnValue(false));

describe('pull to refresh', () => {
  test.each([
    ['Home', 'Home', undefined, 'GET /plans/current'],
    ['Courses', 'Courses', undefined, 'GET /courses'],
    ['Question Bank', 'Question Bank', undefined, 'GET /questions'],
    ['Me', 'Me', undefined, 'GET /me'],
    ['Plan', 'Home', 'Full plan', 'GET /plans/current'],
    ['Homework', 'Home', /^Homework due/, 'GET /homework'],
    ['Timetable', 'Courses', 'Timetable', 'GET /me/sessions'],
    ['Notebook', 'Question Bank', 'Notebook', 'GET /wrong-items'],
    ['Mock exams', 'Question Bank', 'Mock exams', 'GET /mock-papers'],
    ['Reminders', 'Me', /^Reminders/, 'GET /reminders'],
    ['Purchases', 'Me', 'Purchases', 'GET /me/purchases'],
  ])('on %s asks the server again', async (name, tabLabel, buttonName, expectedRoute) => {
    const server = createFakeServer({
      courses: [buildCourse({ isOwned: true })],
      sessions: [buildSession()],
      homework: [buildHomework(buildQuestions(1))],
      questions: buildQuestions(1, { subject: 'politics', chapter: 'dialectics' }),
    });
    await renderApp({ server });
    await openTab(tabLabel);
    if (buttonName) await press(buttonName);
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    server.requests.length = 0;

    await pullToRefresh();

    await waitFor(() => expect(server.requests.map(({ route }) => route)).toContain(expectedRoute));
  });
});

test.each([
  ['off', false],
  ['on', true],
])('with reduced motion %s, only iOS swipes back', async (name, prefersReducedMotion) => {
  useReducedMotion.mockReturnValue(prefersReducedMotion);
  await renderApp();

  await press('Full plan');
  await screen.findByText('Completion by week');

  expect(canSwipeBack()).toBe(Platform.OS === 'ios');
});

test.each([
  ['Light', 'dark'],
  ['Dark', 'light'],
])('the %s appearance has %s status bar text', async (appearance, expectedStyle) => {
  await renderApp();
  await openTab('Me');

  await press(/^Appearance/);
  await press(appearance, 'radio');

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});

test('ticking a task gives a success haptic', async () => {
  const { services } = await renderApp();

  await press(/^Done: Study/, 'checkbox');

  await waitFor(() => expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1));
});

test('About closes its sheet when it opens a hosted page', async () => {
  const { services } = await renderApp();
  await openTab('Me');
  await press(/^About/);

  await press(/^Privacy/, 'link');

  expect(services.authBrowser.openPage).toHaveBeenCalledWith(expect.stringContaining('/privacy'));
  expect(screen.queryByTestId('bottom-sheet')).toBeNull();
});
