import { authRoutes } from '@fingerpost/domain/routes/auth';
import { useAppServices } from '@/hooks/useAppServices';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';

export function EmailForm({ onCodeSent }: { onCodeSent(email: string): void }) {
  const { api, session } = useAppServices();
  const { form, createSubmitHandler } = useSchemaForm(authRoutes.requestCode.body, {
    email: session.store.getState().profile?.email ?? '',
  });
  const submitForm = createSubmitHandler(async (body) => {
    await api.call(authRoutes.requestCode, { body });
    onCodeSent(body.email);
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Send me a code" onPress={submitForm} />
    </>
  );
}
