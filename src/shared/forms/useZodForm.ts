import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, getErrorMessage } from '@/shared/infrastructure/api';

export type Form<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
>;

function showSubmitError<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
  error: unknown,
) {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? error.fieldErrors : {},
  ).filter(([name]) => form.getValues(name as Path<Input>) !== undefined);

  for (const [name, message] of fieldErrors) {
    form.setError(name as Path<Input>, { message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
}

/**
 * `submit` validates and then calls `onSubmit`. If that rejects, the server's messages appear at
 * their fields, any other failure appears in `FormError`, and the typed values stay.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  onSubmit: (values: Output) => unknown,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const isRunningRef = useRef(false);
  const { isDirty, isSubmitting } = form.formState;

  async function runSubmit(values: Output) {
    // The keyboard's return key stays active while the button shows its spinner.
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await onSubmit(values);
    } catch (error) {
      showSubmitError(form, error);
    }
    isRunningRef.current = false;
  }

  return {
    form,
    isDirty,
    isSubmitting,
    submit: () => form.handleSubmit(runSubmit)(),
    isSubmitRunning: () => isRunningRef.current,
  };
}

export type FormController<Input extends FieldValues, Output> = ReturnType<
  typeof useZodForm<Input, Output>
>;
