import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { translateIssue } from './validationMessages';

/**
 * Returns a resolver that reports the first issue of each field. `@hookform/resolvers/zod` is avoided because Metro
 * resolves it to its CommonJS build, which adds a second copy of react-hook-form to the bundle.
 */
export function createSchemaResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return async (values, _context, options) => {
    const result = await schema.safeParseAsync(values, { error: translateIssue });
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) errorsByPath[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
