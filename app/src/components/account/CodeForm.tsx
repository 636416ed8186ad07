import { authRoutes, codeSignInSchema } from '@fingerpost/domain/routes/auth';
import { useAppServices } from '@/hooks/useAppServices';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';

export function CodeForm({ email, onSignedIn }: { email: string; onSignedIn(): void }) {
  const { api, session } = useAppServices();
  const { form, createSubmitHandler } = useSchemaForm(codeSignInSchema, { email, code: '' });
  const submitForm = createSubmitHandler(async (body) => {
    await session.start(await api.call(authRoutes.createSession, { body }));
    onSignedIn();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Sign in" onPress={submitForm} />
    </>
  );
}
