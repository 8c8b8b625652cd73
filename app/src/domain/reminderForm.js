import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod';
import { buildTargetReminder, leadRulesByType } from './reminder';

export const maxTitleLength = 80;

/** The form's values for `reminder`, or for a new custom reminder at the next full hour. */
export function toFormValues(reminder, now) {
  return {
    type: reminder?.type ?? 'custom',
    refId: reminder?.refId ?? '',
    leadMin: String(reminder?.leadMin ?? 0),
    title: reminder?.title ?? '',
    fireAt: reminder?.fireAt ? new Date(reminder.fireAt) : startOfHour(addHours(now, 1)),
    repeat: reminder?.repeat ?? 'none',
  };
}

/** A Chinese keyboard may type full-width digits. */
function parseLeadMin(text) {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function findCustomErrors({ title, fireAt, repeat }, now) {
  const errors = {};
  if (title === '') errors.title = 'titleRequired';
  if (title.length > maxTitleLength) errors.title = 'titleTooLong';
  if (repeat === 'none' && fireAt <= now) errors.fireAt = 'timePassed';
  return errors;
}

function findTargetErrors({ type, refId, leadMin }, targets, now) {
  const target = targets.find(({ id }) => id === refId);
  if (!target) return { refId: 'targetRequired' };
  if (Number.isNaN(leadMin) || leadMin > leadRulesByType[type].maxMin) {
    return { leadMin: 'leadInvalid' };
  }
  return subMinutes(target.at, leadMin) > now ? {} : { leadMin: 'leadPassed' };
}

/** Each error's message is a key under `form.errors` in the reminders namespace. */
export function createReminderSchema(targetsByType, getNow) {
  return z
    .object({
      type: z.string(),
      refId: z.string(),
      leadMin: z.string().transform(parseLeadMin),
      title: z.string().trim(),
      fireAt: z.date().transform((date) => startOfMinute(date)),
      repeat: z.string(),
    })
    .superRefine((values, context) => {
      const errors =
        values.type === 'custom'
          ? findCustomErrors(values, getNow())
          : findTargetErrors(values, targetsByType[values.type], getNow());
      for (const [field, message] of Object.entries(errors)) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    });
}

/** An enabled reminder from the schema's output. `customId` is undefined for a new one. */
export function toReminder({ type, refId, leadMin, title, fireAt, repeat }, customId) {
  if (type !== 'custom') return buildTargetReminder(type, refId, leadMin);
  return {
    id: customId,
    type,
    title,
    fireAt: fireAt.toISOString(),
    repeat,
    leadMin: 0,
    enabled: true,
  };
}
