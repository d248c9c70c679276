import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@sparegryde/domain/schemas/credentials';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getErrorText } from '../../services/error-text';

interface Credentials {
  email: string;
  password: string;
}

export interface CredentialsForm {
  form: UseFormReturn<Credentials>;
  submit: () => void;
}

/** A refusal by `authenticate` becomes the form's root error. */
export function useCredentialsForm(
  passwordSchema: z.ZodString,
  authenticate: (email: string, password: string) => Promise<void>,
): CredentialsForm {
  const form = useForm<Credentials>({
    resolver: zodResolver(z.object({ email: emailSchema, password: passwordSchema })),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = form.handleSubmit(async ({ email, password }) => {
    try {
      await authenticate(email, password);
    } catch (error) {
      form.setError('root', { message: getErrorText(error) });
    }
  });

  return { form, submit: () => void submitForm() };
}
