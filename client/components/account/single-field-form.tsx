import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSubmission } from '../../hooks/use-submission';
import { Button } from '../ui/button';
import { ErrorNotice } from '../ui/error-notice';
import { FormTextField } from '../ui/form-text-field';
import type { TextFieldProps } from '../ui/text-field';

interface SingleFieldFormProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'isPassword' | 'inputMode' | 'autoComplete' | 'autoCapitalize' | 'autoFocus'
> {
  schema: z.ZodType<string, string>;
  initialValue?: string;
  /** Shown while the value fails `schema`. */
  errorText: string;
  submitLabel: string;
  /** Receives the parsed value. A rejection is shown above the button. */
  onSubmit: (value: string) => Promise<unknown>;
}

export function SingleFieldForm({
  schema,
  initialValue = '',
  submitLabel,
  onSubmit,
  ...fieldProps
}: SingleFieldFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const submission = useSubmission(onSubmit);
  const submitForm = handleSubmit(({ value }) => submission.run(value));

  return (
    <>
      <FormTextField
        control={control}
        name="value"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        {...fieldProps}
      />
      <ErrorNotice error={submission.error} />
      <Button label={submitLabel} isLoading={submission.isPending} onPress={submitForm} />
    </>
  );
}
