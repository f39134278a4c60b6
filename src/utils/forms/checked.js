import { fieldErrors } from '../rules/fieldErrors';

/**
 * Checks values before they are sent, and fails just as the server's refusal would.
 * @template {import('zod').ZodType} Schema
 * @param {Schema} schema
 * @param {unknown} values
 * @returns {import('zod').infer<Schema>}
 */
export function checked(schema, values) {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const { issues } = result.error;
  throw { status: 422, message: issues[0].message, fields: fieldErrors(issues) };
}
