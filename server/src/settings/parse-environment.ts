import type { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** Treats empty variables as unset. Errors name variables, never values. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const entries = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name}: ${issue.message}` : `${name}: not set`;
  });
  throw new Error(`Invalid environment variables. ${problems.join('; ')}`);
}
