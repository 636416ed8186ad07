import { authRoutes, type CodeRequest } from '@fingerpost/domain/routes/auth';
import { useAppServices } from '@/hooks/useAppServices';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { Button } from '../base/Button';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';

interface EmailFormProps {
  request: CodeRequest;
  onContinue(email: string, isCodeSent: boolean): void;
}

export function EmailForm({ request, onContinue }: EmailFormProps) {
  const { api } = useAppServices();
  const { form, createSubmitHandler } = useSchemaForm(authRoutes.requestCode.body, request);
  const sendCode = createSubmitHandler(async (body) => {
    await api.call(authRoutes.requestCode, { body });
    onContinue(body.email, true);
  });
  // For when the app restarted while the person read their mail, or the address has reached its limit.
  const skipSending = createSubmitHandler(async ({ email }) => onContinue(email, false));

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="Email address"
        hint="No password needed. If you are new here, this sets up your account."
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <SubmitButton control={form.control} label="Send me a code" onPress={sendCode} />
      <Button label="I already have a code" variant="quiet" size="small" onPress={skipSending} />
    </>
  );
}
