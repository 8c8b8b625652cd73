import { randomUUID } from 'expo-crypto';
import {
  courseReminderRequest,
  reminderDeletionRequest,
  reminderMailRequest,
  reminderSaveRequest,
} from '../storage/requestKinds';
import { useEnqueue } from './useEnqueue';
import { useNotificationPermission } from './useNotificationPermission';

/**
 * Writes that work offline. Each rejects if the device could not store it. Turning something on
 * asks for the notification permission afterwards, so a refusal loses nothing.
 */
export function useReminderActions() {
  const enqueue = useEnqueue();
  const { requestPermission } = useNotificationPermission();

  /** A new custom reminder has no `id` yet. */
  async function saveReminder({ id = randomUUID(), at, ...fields }) {
    await enqueue(reminderSaveRequest, { reminderId: id, fields });
    if (fields.enabled) requestPermission();
  }

  async function setCourseReminder(courseId, enabled) {
    await enqueue(courseReminderRequest, { courseId, enabled });
    if (enabled) requestPermission();
  }

  return {
    saveReminder,
    setCourseReminder,
    deleteReminder: (reminderId) => enqueue(reminderDeletionRequest, { reminderId }),
    setReminderMail: (enabled) => enqueue(reminderMailRequest, { enabled }),
  };
}
