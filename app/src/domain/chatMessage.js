import { countCharacters, maxMessageLength } from '@ashore/common/chat/chatState.js';
import { z } from 'zod';

export const chatMessageSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1)
    .refine((text) => countCharacters(text) <= maxMessageLength),
  isQuestion: z.boolean(),
});
