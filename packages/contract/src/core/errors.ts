import { z } from 'zod';

export const errorBody = z.object({
  code: z.string(),
  /** A sentence fit to show to the user. */
  message: z.string(),
  /** Messages by field, with nested names joined by dots. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With a 409, the record as the server has it. */
  current: z.unknown().optional(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
