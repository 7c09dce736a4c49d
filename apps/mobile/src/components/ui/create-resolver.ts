import { set, type FieldValues, type Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Validates a form with schema, keeping the first error of each field. Metro resolves @hookform/resolvers to
 * CommonJS, which would bundle a second copy of both libraries.
 */
export function createResolver<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = v.safeParse(schema, values);
    if (result.success) return { values: result.output, errors: {} };
    const errors = {};
    for (const issue of [...result.issues].reverse()) {
      set(errors, v.getDotPath(issue) ?? 'root', { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
