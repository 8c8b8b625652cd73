import { z } from 'zod';

/** The API's limit, which counts code points. */
export const maxDisplayNameLength = 50;

/** Each message is a key under `name` in the `me` namespace. */
export const displayNameSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'required')
    .refine((name) => Array.from(name).length <= maxDisplayNameLength, 'tooLong'),
});
