import { authRoutes, type CodeRequest, codeSignInSchema } from '@fingerpost/domain/routes/auth';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSignIn } from '@/hooks/useSignIn';
import { showErrorToast, showToast } from '@/lib/toasts';
import { Button } from '../base/Button';
import { Row } from '../base/Layout';
import { FormTextField } from '../form/FormTextField';
import { SubmitButton } from '../form/SubmitButton';

export function CodeForm({ request, onChangeEmail }: { request: CodeRequest; onChangeEmail(): void }) {
  const { form, createSubmitHandler } = useSchemaForm(codeSignInSchema, { email: request.email, code: '' });
  const submitForm = createSubmitHandler(useSignIn());
  const resend = useRouteMutation(authRoutes.requestCode, {
    onSuccess() {
      form.reset();
      showToast('We sent you another email.');
    },
    onError: showErrorToast,
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        hint="Nothing yet? Look in your junk folder."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Sign in" onPress={submitForm} />
      <Row wrap justify="center">
        <Button
          label="Send again"
          variant="quiet"
          size="small"
          isBusy={resend.isPending}
          onPress={() => resend.mutate({ body: request })}
        />
        <Button label="Change address" variant="quiet" size="small" onPress={onChangeEmail} />
      </Row>
    </>
  );
}
