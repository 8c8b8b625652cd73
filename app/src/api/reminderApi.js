/** @typedef {import('@ashore/common/apiTypes').components['schemas']['ReminderList']} ReminderList */

/** @returns {Promise<ReminderList>} */
export async function fetchReminders(client) {
  const { data } = await client.get('/reminders');
  return data;
}

export async function saveReminder(client, { reminderId, fields, at }) {
  await client.put(`/reminders/${reminderId}`, { ...fields, at });
}

export async function deleteReminder(client, { reminderId, at }) {
  await client.delete(`/reminders/${reminderId}`, { params: { at } });
}

export async function setCourseReminder(client, { courseId, enabled, at }) {
  await client.put(`/courses/${courseId}/reminder`, { enabled, at });
}

export async function setReminderMail(client, { enabled, at }) {
  await client.put('/me/reminder-mail', { enabled, at });
}
