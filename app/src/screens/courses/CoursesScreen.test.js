import { buildCourse, buildSession, createFakeServer } from '@ashore/dev/fakeServer';
import { act, screen, within } from '@testing-library/react-native';
import { openTab, press, renderApp } from '../../testing/renderApp';

const freeCourse = buildCourse({
  id: 'graphs',
  title: 'Graphs',
  subject: 'cs-408',
  category: 'specialised',
  productId: undefined,
  priceLabel: '',
});

async function openCourses(server) {
  const app = await renderApp({ server });
  await openTab('Courses');
  return app;
}

const findCard = async (title) => within(await screen.findByRole('button', { name: title }));

it('shows a price or Free on a course that is not owned', async () => {
  await openCourses(createFakeServer({ courses: [buildCourse(), freeCourse] }));

  expect((await findCard(/Calculus/)).getByText('¥199')).toBeOnTheScreen();
  expect((await findCard(/Graphs/)).getByText('Free')).toBeOnTheScreen();
});

it('shows Owned and progress in place of the price', async () => {
  const sessions = [buildSession({ isCompleted: true }), buildSession({ id: 'session-2' })];
  await openCourses(createFakeServer({ courses: [buildCourse({ isOwned: true })], sessions }));

  const card = await findCard(/Calculus/);

  expect(card.getByText('Owned')).toBeOnTheScreen();
  expect(card.getByLabelText('1 of 2 sessions watched')).toBeOnTheScreen();
  expect(card.queryByText('¥199')).toBeNull();
});

it('filters by kind of subject', async () => {
  await openCourses(createFakeServer({ courses: [buildCourse(), freeCourse] }));

  await press('Specialised', 'radio');

  expect(await screen.findByText('Graphs')).toBeOnTheScreen();
  expect(screen.queryByText(/Calculus/)).toBeNull();
});

it('offers all courses when the filter matches none', async () => {
  await openCourses(createFakeServer({ courses: [buildCourse()] }));
  await press('Specialised', 'radio');

  await press('Show all courses');

  expect(await screen.findByText(/Calculus/)).toBeOnTheScreen();
});

it('loads the courses on Try again after an error', async () => {
  const server = createFakeServer({ courses: [buildCourse()] });
  const stopFailing = server.fail('GET /courses', 400);
  await openCourses(server);
  await screen.findByText('Couldn’t load courses');
  stopFailing();

  await press('Try again');

  expect(await screen.findByText(/Calculus/)).toBeOnTheScreen();
});

it('shows the stored courses after an offline restart', async () => {
  const { server, restartApp } = await openCourses(createFakeServer({ courses: [buildCourse()] }));
  await screen.findByText(/Calculus/);
  act(() => server.setOnline(false));

  await restartApp();
  await openTab('Courses');

  expect(await screen.findByText(/Calculus/)).toBeOnTheScreen();
});
