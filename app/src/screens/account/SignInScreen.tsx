import { useState } from 'react';
import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm } from '@/components/account/EmailForm';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/navigation/screenTable';

/** `ScreenGate` also renders this in place of a screen that needs a session, under that screen's route. */
export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const goBack = useGoBack();
  const [email, setEmail] = useState<string | null>(null);

  return (
    <Screen title="Sign in">
      {email === null ? (
        <Card>
          <EmptyState
            icon="email-lock-outline"
            title="No password needed"
            message="We will email you a code and a link. If you are new here, this sets up your account."
          />
          <EmailForm onCodeSent={setEmail} />
        </Card>
      ) : (
        <Card>
          <EmptyState
            icon="email-check-outline"
            title="Check your email"
            message={`We sent a code and a link to ${email}.`}
          />
          <CodeForm email={email} onSignedIn={() => route.name === 'SignIn' && goBack()} />
          <Button
            label="Use a different address"
            variant="quiet"
            size="small"
            onPress={() => setEmail(null)}
          />
        </Card>
      )}
    </Screen>
  );
}
