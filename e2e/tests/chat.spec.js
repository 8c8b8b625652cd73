import { randomUUID } from 'node:crypto';
import { addSessions, publishCourse } from '@ashore/dev/stack/courses.mjs';
import { queryDatabase } from '@ashore/dev/stack/database.mjs';
import { startDemoBroadcast } from '@ashore/dev/stack/live.mjs';
import { completeOnboarding } from '@ashore/dev/stack/profile.mjs';
import { chooseRowAction } from '../support/console.js';
import { expect, test as baseTest } from '../support/fixtures.js';
import { launchApp } from '../support/launchApp.js';

const title = 'Limits and continuity';

const test = baseTest.extend({
  /** A live class: `{session, teacher, broadcast, openAsStudent(name), openAsTeacher()}`. */
  liveClass: async ({ createUser, openDevice }, provide) => {
    const admin = await createUser({ role: 'admin' });
    const teacher = await createUser({ role: 'teacher', name: 'Ms Zhou' });
    const courseFields = { title: `Course ${randomUUID()}`, teacherIds: [teacher.user.id] };
    const course = await publishCourse(admin.api, courseFields);
    const [session] = await addSessions(teacher.api, course.id, {
      titles: [title],
      firstStart: new Date(),
    });
    const broadcast = await startDemoBroadcast(teacher.api, session.id);

    async function openClass(account, buttonName) {
      const page = await openDevice();
      await launchApp(page, account);
      await page.getByRole('button', { name: buttonName }).first().click();
      await page.getByText('No messages yet').or(getMessages(page).last()).waitFor();
      return page;
    }

    async function openAsStudent(name) {
      const student = await createUser({ name });
      await completeOnboarding(student.api);
      await student.api.post(`/courses/${course.id}/join`);
      return openClass(student, `, ${title}`);
    }

    await provide({
      session,
      teacher,
      broadcast,
      openAsStudent,
      openAsTeacher: () => openClass(teacher, title),
    });
    await broadcast.disconnect();
  },
});

const getMessages = (page) => page.getByTestId('chat-message');

/** The list recycles its rows, so their order in the document is not their order on screen. */
function readMessagesFromTop(page) {
  return getMessages(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.textContent),
  );
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function askQuestion(page, text) {
  await page.getByRole('checkbox', { name: 'Question' }).click();
  await sendMessage(page, text);
}

test('a question reaches a second device within 2 seconds, and both show its tick @acceptance', async ({
  liveClass,
}) => {
  const asker = await liveClass.openAsStudent('Lin');
  const classmate = await liveClass.openAsStudent('Chen');
  const teacher = await liveClass.openAsTeacher();

  await askQuestion(asker, 'Why stop at the cubic term?');
  await expect(getMessages(classmate)).toHaveText([/Why stop at the cubic term\?.*Question/], {
    timeout: 2000,
  });

  await teacher.getByRole('button', { name: 'Mark answered' }).click();
  await expect(getMessages(asker)).toHaveText([/Answered/]);
  await expect(getMessages(classmate)).toHaveText([/Answered/]);
});

test('after a reconnection each message shows once, in order, with its tick', async ({
  liveClass,
}) => {
  const student = await liveClass.openAsStudent('Lin');
  const teacher = await liveClass.openAsTeacher();
  await askQuestion(student, 'Asked online');
  await expect(getMessages(teacher)).toHaveCount(1);

  await student.context().setOffline(true);
  await expect(student.getByText('The chat will catch up')).toBeVisible();
  await sendMessage(student, 'Written offline');
  await expect(student.getByText('Not sent.')).toBeVisible();
  await sendMessage(teacher, 'Said meanwhile');
  await teacher.getByRole('button', { name: 'Mark answered' }).click();
  await expect(teacher.getByText('Answered', { exact: true })).toBeVisible();
  await student.context().setOffline(false);

  const expected = [/Asked online.*Answered/, /Said meanwhile/, /Written offline$/].map((pattern) =>
    expect.stringMatching(pattern),
  );
  await expect.poll(() => readMessagesFromTop(student)).toEqual(expected);
  await expect.poll(() => readMessagesFromTop(teacher)).toEqual(expected);
});

test('a long chat opens at its end, and follows only while the reader is there', async ({
  liveClass,
  stack,
}) => {
  await queryDatabase(
    stack.settings.DATABASE_URL,
    `WITH counter AS (INSERT INTO chat_counters VALUES ($1, 5000))
     INSERT INTO chat_messages (id, session_id, user_id, is_teacher, text, is_question, sent_at, deleted, sequence, change_sequence)
     SELECT gen_random_uuid(), $1, $2, true, 'Note ' || n, false, now(), false, n, n FROM generate_series(1, 5000) AS n`,
    [liveClass.session.id, liveClass.teacher.user.id],
  );
  const student = await liveClass.openAsStudent('Lin');
  const teacher = await liveClass.openAsTeacher();
  await expect(student.getByText('Note 5000')).toBeInViewport();
  await sendMessage(teacher, 'Followed');
  await expect(student.getByText('Followed')).toBeInViewport();

  await student.getByText('Followed').hover();
  await student.mouse.wheel(0, -1500);
  await expect(student.getByText('Followed')).not.toBeInViewport();
  await sendMessage(teacher, 'Held back');
  await student.getByRole('button', { name: '1 new message' }).click();

  await expect(student.getByText('Held back')).toBeInViewport();
});

test('the studio mutes a student and deletes their message', async ({ liveClass, openConsole }) => {
  const student = await liveClass.openAsStudent('Lin');
  const studio = await openConsole(liveClass.teacher, `live/${liveClass.session.id}`);
  await expect(studio.getByText('1 watching')).toBeVisible();
  await sendMessage(student, 'Cheap notes for sale');

  await chooseRowAction(studio, 'Lin', 'Mute Lin');
  await chooseRowAction(studio, 'Lin', 'Delete message');
  await studio.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(student.getByText('The teacher has muted you')).toBeVisible();
  await expect(getMessages(student)).toHaveCount(0);
});

test('a reply written after class shows on the replay', async ({ liveClass, openConsole }) => {
  const student = await liveClass.openAsStudent('Lin');
  await askQuestion(student, 'Can I use L’Hôpital here?');
  await liveClass.broadcast.stop();
  const studio = await openConsole(liveClass.teacher, `live/${liveClass.session.id}`);

  await studio.getByRole('button', { name: 'Write a reply' }).click();
  await studio.getByLabel('Your reply').fill('Yes, three times.');
  await studio.getByRole('button', { name: 'Save' }).click();
  await expect(studio.getByText('Reply saved')).toBeVisible();
  await student.getByRole('button', { name: /Watch.*replay/ }).click();

  await expect(student.getByRole('heading', { name: 'Questions from this class' })).toBeVisible();
  await expect(student.getByText('Yes, three times.')).toBeVisible();
});
