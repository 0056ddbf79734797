import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { RuleError } from '@/domain/errors';
import { ApiError } from '@/services/apiClient';
import { describeError } from '@/stores/feedback';

export interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  /** Runs on valid values. If it resolves to false, nothing is submitted and the form stays open. */
  confirmSubmit?: (values: Output) => Promise<boolean>;
  /** An error that it throws is shown, and the form keeps what was typed. */
  onSubmit: (values: Output) => Promise<void> | void;
  /** Leaves the form after a successful submit, once the discard prompt has been switched off. */
  onSaved?: () => void;
  /** The field that shows each refusal code. Any other error shows above the submit button. */
  fieldByErrorCode?: Partial<Record<string, Path<Input>>>;
}

export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  /** True while leaving would lose typed text. */
  hasUnsavedChanges: boolean;
  errorMessage: string | undefined;
}

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  FormStatus;

export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  confirmSubmit,
  onSubmit,
  onSaved,
  fieldByErrorCode = {},
}: AppFormOptions<Input, Output>): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting, isDirty, errors } = form.formState;
  // `isSubmitting` changes on the next render, which a second tap can precede.
  const isRunning = useRef(false);
  const [isSaved, setIsSaved] = useState(false);
  const notifySaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved) notifySaved();
  }, [isSaved]);

  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    try {
      await onSubmit(values);
      setIsSaved(onSaved !== undefined);
    } catch (error) {
      const code = error instanceof RuleError || error instanceof ApiError ? error.code : '';
      form.setError(
        fieldByErrorCode[code] ?? 'root',
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  function submit(): void {
    if (isRunning.current || isSaved) return;
    isRunning.current = true;
    void form
      .handleSubmit(submitValues)()
      .finally(() => {
        isRunning.current = false;
      });
  }

  return {
    ...form,
    submit,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSaved,
    errorMessage: errors.root?.message,
  };
}
