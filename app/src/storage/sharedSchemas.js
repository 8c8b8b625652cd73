// The schemas of values that are stored under more than one kind of key.
import { z } from 'zod';

import { questionTypes } from '../domain/question.js';

export const textListSchema = z.array(z.string());
export const timestampSchema = z.iso.datetime({ offset: true });

export const questionSchema = z.object({
  id: z.string(),
  type: z.enum(questionTypes),
  stem: z.string(),
  options: textListSchema,
});

export const examAnswersSchema = z.array(
  z.object({ questionId: z.string(), response: textListSchema, answeredAt: timestampSchema }),
);
