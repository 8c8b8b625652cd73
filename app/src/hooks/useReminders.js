import { fetchReminders } from '../api/reminderApi';
import {
  courseReminderRequest,
  reminderDeletionRequest,
  reminderMailRequest,
  reminderSaveRequest,
} from '../storage/requestKinds';
import { useCachedQuery } from './useCachedQuery';

export const emptyReminderList = {
  items: [],
  courses: [],
  isMailEnabled: false,
  isMailAvailable: false,
};

const getChangesByKind = {
  [reminderSaveRequest.name]: ({ items }, { reminderId, fields, at }) => ({
    items: [...items.filter(({ id }) => id !== reminderId), { ...fields, id: reminderId, at }],
  }),
  [reminderDeletionRequest.name]: ({ items }, { reminderId }) => ({
    items: items.filter(({ id }) => id !== reminderId),
  }),
  [courseReminderRequest.name]: ({ courses }, { courseId, enabled, at }) => ({
    courses: [...courses.filter((row) => row.courseId !== courseId), { courseId, enabled, at }],
  }),
  [reminderMailRequest.name]: (list, payload) => ({ isMailEnabled: payload.enabled }),
};

const reminderOverlay = {
  kinds: [reminderSaveRequest, reminderDeletionRequest, courseReminderRequest, reminderMailRequest],
  emptyData: emptyReminderList,
  apply: (data, requests) =>
    requests.reduce(
      (list, { kind, payload }) => ({ ...list, ...getChangesByKind[kind](list, payload) }),
      data,
    ),
};

/** The user's ReminderList, unsent changes included. */
export function useReminders() {
  return useCachedQuery({
    queryKey: ['reminders'],
    fetchData: fetchReminders,
    overlay: reminderOverlay,
  });
}
