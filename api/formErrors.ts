import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getProblem } from './errors';

/** Shows the field messages of a 422 response beside the form's fields of the same name. */
export function applyFieldErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  for (const [path, message] of Object.entries(getProblem(error)?.errors ?? {})) {
    const [fieldName = ''] = path.split('.');
    if (fieldName in form.getValues()) form.setError(fieldName as Path<Values>, { message });
  }
}
