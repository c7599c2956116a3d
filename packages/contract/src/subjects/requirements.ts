import { z } from 'zod';
import { line } from '../core/fields';

/** `any` is met by one of its terms; `vocabulary` gives partial credit for the share of its terms found. */
const requirementKind = z.enum(['any', 'vocabulary']);

export const requirement = z.object({
  label: z.string(),
  terms: z.array(z.string()),
  weight: z.int(),
  must_have: z.boolean(),
  kind: requirementKind,
});
export type Requirement = z.infer<typeof requirement>;

export const requirementInput = z.object({
  label: line(1, 120),
  terms: z.array(line(1, 120)).max(1000).default([]),
  weight: z.int().min(1, 'Use a weight from 1 to 3.').max(3, 'Use a weight from 1 to 3.'),
  must_have: z.boolean().default(false),
  kind: requirementKind.default('any'),
});

export const requirementList = z
  .array(requirementInput)
  .max(40, 'Use at most 40 requirements.')
  .refine(
    (list) => new Set(list.map(({ label }) => label.toLowerCase())).size === list.length,
    'Give each requirement its own name.',
  );

export const DEFAULT_THRESHOLD = 60;
