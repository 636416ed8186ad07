import { LIMITS } from '@fingerpost/domain/limits';
import { useIsFocused, useRoutePath } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm } from '@/components/account/EmailForm';
import { PromptCard } from '@/components/account/PromptCard';
import { EXPIRED_SESSION_REASON, getSignInReason } from '@/components/account/signInReasons';
import { Screen } from '@/components/screen/Screen';
import { useAppServices } from '@/hooks/useAppServices';
import { useGoBack } from '@/hooks/useGoBack';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/screenTable';

/** `ScreenGate` also renders this in place of a screen that needs a session, under that screen's route. */
export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { token, profile } = useStore(useAppServices().session.store);
  const [email, setEmail] = useState(profile?.email ?? '');
  const [step, setStep] = useState<'email' | 'newCode' | 'earlierCode'>('email');
  const isOwnRoute = route.name === 'SignIn';
  const routePath = useRoutePath();
  const request = { email, return_path: isOwnRoute ? undefined : routePath };

  // An effect, because the session may also start in another tab, through the emailed link.
  const shouldLeave = useIsFocused() && isOwnRoute && token !== null;
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (shouldLeave) goBack();
  }, [shouldLeave]);

  function showCodeStep(enteredEmail: string, isCodeSent: boolean): void {
    setEmail(enteredEmail);
    setStep(isCodeSent ? 'newCode' : 'earlierCode');
  }

  return (
    <Screen title="Sign in">
      {step === 'email' ? (
        <PromptCard {...(profile && !token ? EXPIRED_SESSION_REASON : getSignInReason(route.name))}>
          <EmailForm request={request} onContinue={showCodeStep} />
        </PromptCard>
      ) : (
        <PromptCard
          icon="email-check-outline"
          title="Check your email"
          message={
            step === 'newCode'
              ? `We sent a code and a link to ${email}. Use either within ${LIMITS.signInLifetimeMinutes} minutes.`
              : `Enter a code that reached ${email} in the last ${LIMITS.signInLifetimeMinutes} minutes.`
          }
        >
          <CodeForm request={request} onChangeEmail={() => setStep('email')} />
        </PromptCard>
      )}
    </Screen>
  );
}
