import { z } from 'zod';
import { StartupProblem } from '../platform/startupProblem';

export type Environment = Record<string, string | undefined>;

export const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

/** An address that paths are appended to. */
export const baseAddress = webAddress.transform((address) => address.replace(/\/+$/, ''));

/** Checks settings against a schema keyed by variable name. A blank variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  env: Environment,
): z.output<Schema> {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new StartupProblem(
    result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
  );
}
