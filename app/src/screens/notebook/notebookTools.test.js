import { buildAttempt, buildQuestion, createFakeServer } from '@ashore/dev/fakeServer';
import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { openTab, press, renderApp } from '../../testing/renderApp';

const limit = buildQuestion({ id: 'limit' });
const matrix = buildQuestion({ id: 'matrix', chapter: 'matrices' });
const getTimeDaysAgo = (dayCount) => subHours(new Date(), 24 * dayCount).toISOString();

/** The limit is the older mistake, but its correct redo makes the matrix more overdue. */
async function renderNotebook() {
  const attempts = [
    buildAttempt(limit, { at: getTimeDaysAgo(9) }),
    buildAttempt(matrix, { at: getTimeDaysAgo(5) }),
    buildAttempt(limit, { at: getTimeDaysAgo(1), correct: true, isRedo: true }),
  ];
  const app = await renderApp({
    server: createFakeServer({ questions: [limit, matrix], attempts }),
  });
  await openTab('Question Bank');
  await press('Notebook');
  await screen.findByText('Stem of limit');
  return app;
}

async function filterByLimits() {
  await press('Chapter: All chapters');
  await press('Maths · Limits and continuity', 'radio');
}

test('says how overdue each question is', async () => {
  await renderNotebook();

  expect(screen.getByText('4 days overdue')).toBeOnTheScreen();
  expect(screen.getByText('Due in 2 days')).toBeOnTheScreen();
});

test('Review starts with the most overdue question', async () => {
  await renderNotebook();

  await press('Review');

  await screen.findByRole('heading', { name: '1 / 2' });
  expect(screen.getByText('Stem of matrix')).toBeOnTheScreen();
});

test('Review keeps to the chosen chapter', async () => {
  await renderNotebook();
  await filterByLimits();

  await press('Review');

  await screen.findByRole('heading', { name: '1 / 1' });
  expect(screen.getByText('Stem of limit')).toBeOnTheScreen();
});

test('the filter lapses when its last question is mastered', async () => {
  await renderNotebook();
  await filterByLimits();

  await press('Mark as mastered');

  expect(await screen.findByText('Stem of matrix')).toBeOnTheScreen();
});

test('exports the questions that the filter shows', async () => {
  const { printer } = (await renderNotebook()).services;
  await filterByLimits();

  await press('Export as PDF');
  await press('Create PDF');

  await waitFor(() => expect(printer.sharePdf).toHaveBeenCalled());
  const [{ html }] = printer.sharePdf.mock.lastCall;
  expect(html).toContain('Stem of limit');
  expect(html).not.toContain('Stem of matrix');
});

test('closes the dialog while the share sheet is open', async () => {
  const { printer } = (await renderNotebook()).services;
  printer.sharePdf.mockReturnValue(new Promise(() => {}));

  await press('Export as PDF');
  await press('Create PDF');

  await waitFor(() => expect(printer.sharePdf).toHaveBeenCalled());
  expect(screen.queryByTestId('overlay')).toBeNull();
});

test('says when the export fails', async () => {
  const { printer } = (await renderNotebook()).services;
  printer.sharePdf.mockRejectedValue(new Error('No space left on device'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await press('Export as PDF');
  await press('Create PDF');

  expect(await screen.findByText('Couldn’t create the PDF. Try again.')).toBeOnTheScreen();
});
