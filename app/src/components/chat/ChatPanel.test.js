import { maxCatchUpCount } from '@ashore/common/chat/chatHistory.js';
import {
  buildCourse,
  buildMessage,
  buildSession,
  createFakeServer,
  HttpError,
} from '@ashore/dev/fakeServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../../testing/device';
import { goBack, press, renderApp } from '../../testing/renderApp';

const buildMessages = (count) =>
  Array.from({ length: count }, (_, index) => buildMessage(index + 1));

function createServer(courseFields, messages) {
  return createFakeServer({
    courses: [buildCourse(courseFields)],
    sessions: [buildSession()],
    messages,
  });
}

async function pressSession() {
  const [button] = await screen.findAllByRole('button', { name: /Limits and continuity/ });
  fireEvent.press(button);
  await screen.findByLabelText('Message');
}

async function openClass(server) {
  await renderApp({ server });
  await pressSession();
  return server;
}

async function openAsStudent(messages = []) {
  const server = await openClass(createServer({ isOwned: true }, messages));
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return server;
}

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await press('Send');
}

const runOnServer = (action) => act(async () => action());

test('sends a message flagged as a question', async () => {
  const server = await openAsStudent();

  await press('Question', 'checkbox');
  await sendMessage('  Why?  ');

  expect(await screen.findByRole('radio', { name: 'Questions · 1' })).toBeOnTheScreen();
  expect(server.state.messages).toMatchObject([{ text: 'Why?', isQuestion: true }]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('counts code points, and says how many are too many', async () => {
  await openAsStudent();

  fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(502));

  expect(await screen.findByText('Too long. Remove 2 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('shows a message as sending until the server answers', async () => {
  const server = await openAsStudent();
  server.chat.override('message', () => new Promise(() => {}));

  await sendMessage('Hello');

  expect(await screen.findByText('Sending…')).toBeOnTheScreen();
});

test('keeps a refused message with its reason, and retries it', async () => {
  const server = await openAsStudent();
  const restore = server.chat.override('message', () => {
    throw new HttpError(429, 'chat_rate_limited');
  });
  await sendMessage('Hello');
  await screen.findByText(/Not sent\. You’re sending too fast/);

  restore();
  await press('Retry');

  await waitFor(() => expect(screen.queryByText(/Not sent/)).toBeNull());
  expect(server.state.messages).toMatchObject([{ text: 'Hello' }]);
});

async function leaveClassWithUnsentMessage() {
  const server = await openAsStudent();
  await runOnServer(() => server.chat.setRunning(false));
  await sendMessage('Hello');
  await screen.findByText(/Not sent/);
  await goBack();
  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  return server;
}

test('sends an unsent message when the student returns to the class', async () => {
  const server = await leaveClassWithUnsentMessage();
  await runOnServer(() => server.chat.setRunning(true));

  await pressSession();

  await waitFor(() => expect(server.state.messages).toMatchObject([{ text: 'Hello' }]));
});

test('a message whose acknowledgement was lost shows once after reconnecting', async () => {
  const server = await openAsStudent();
  const restore = server.chat.override('message', (payload) => {
    server.chat.setRunning(false);
    server.chat.addMessage({ ...payload, userId: server.state.user.id });
    throw new Error('socket has been disconnected');
  });
  await sendMessage('Hello');
  await screen.findByText(/Not sent/);

  restore();
  await runOnServer(() => server.chat.setRunning(true));

  await waitFor(() => expect(screen.queryByText(/Not sent/)).toBeNull());
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(server.state.messages).toHaveLength(1);
});

test('shows a banner while disconnected, then catches up on messages, ticks and deletions', async () => {
  const server = await openAsStudent([buildMessage(1, { isQuestion: true }), buildMessage(2)]);
  await runOnServer(() => server.chat.setRunning(false));
  expect(screen.getByText('Connection lost. Reconnecting…')).toBeOnTheScreen();

  server.chat.addMessage({ text: 'Missed' });
  server.chat.markAnswered('message-1');
  server.chat.deleteMessage('message-2');
  await runOnServer(() => server.chat.setRunning(true));

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getByText('Answered')).toBeOnTheScreen();
  expect(screen.queryByText('Message 2')).toBeNull();
  expect(screen.queryByText(/Connection lost/)).toBeNull();
});

test('after a long absence it loads the latest page instead of every change', async () => {
  const server = await openAsStudent(buildMessages(1));
  await runOnServer(() => server.chat.setRunning(false));
  server.state.messages = buildMessages(maxCatchUpCount + 2);

  await runOnServer(() => server.chat.setRunning(true));

  expect(await screen.findByRole('button', { name: 'Show earlier messages' })).toBeOnTheScreen();
  expect(server.requests.filter(({ query }) => 'after' in query)).toEqual([]);
});

test('disconnects in the background and catches up on return', async () => {
  const server = await openAsStudent();

  await changeAppState('background');
  expect(server.chat.getConnectionCount()).toBe(0);
  server.chat.addMessage({ text: 'Missed' });
  await changeAppState('active');

  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('the Questions tab leaves out other messages', async () => {
  await openAsStudent([buildMessage(1), buildMessage(2, { isQuestion: true })]);

  await press('Questions · 1', 'radio');

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Mark answered' })).toBeNull();
});

test('renders only a window of 5,000 messages', async () => {
  const server = await openAsStudent();

  await runOnServer(() => server.chat.emit('messages', buildMessages(5000)));

  expect((await screen.findAllByTestId('chat-message')).length).toBeLessThan(50);
});

test('a muted student keeps the draft but cannot send it', async () => {
  const server = await openAsStudent();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Draft');

  await runOnServer(() =>
    server.chat.emit('muted', { userId: server.state.user.id, isMuted: true }),
  );

  expect(screen.getByText('The teacher has muted you in this class.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Draft');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a failed history offers to try again', async () => {
  const server = createServer({ isOwned: true }, buildMessages(1));
  const restore = server.fail('GET /sessions/:id/messages');
  await openClass(server);
  await screen.findByText('Couldn’t load the chat');

  restore();
  await press('Try again');

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test('a teacher without a profile opens a class and marks a question answered', async () => {
  const server = createServer({ isTeaching: true }, [buildMessage(1, { isQuestion: true })]);
  Object.assign(server.state, { user: { ...server.state.user, role: 'teacher' }, profile: null });
  await openClass(server);

  await press('Mark answered');

  expect(await screen.findByText('Answered')).toBeOnTheScreen();
  expect(server.state.messages).toMatchObject([{ answered: true }]);
});
