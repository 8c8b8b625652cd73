export const matchSchema = (value, schema) => schema.safeParse(value).success;

/**
 * Parses stored JSON `text`. Returns undefined if it is missing, malformed or fails `schema`.
 * A schema names only the fields that readers rely on, so the value is returned with all of its own.
 *
 * @param {import('zod').ZodType} [schema] Without one, any JSON value is accepted.
 */
export function parseStoredValue(text, schema) {
  let value;
  try {
    value = JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
  return !schema || matchSchema(value, schema) ? value : undefined;
}
