import { appPathSchema } from '@fingerpost/domain/routes/auth';
import { StackActions, useLinkBuilder } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { PromptCard } from '@/components/account/PromptCard';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Screen } from '@/components/screen/Screen';
import { useProfile } from '@/hooks/useProfile';
import { useSignIn } from '@/hooks/useSignIn';
import { useVillage } from '@/hooks/useVillage';
import { ApiError } from '@/lib/apiErrors';
import { showToast } from '@/lib/toasts';
import type { ScreenProps } from '@/navigation/screenTable';

/** Redeems the link only on a press, so that a mail scanner that opens it does not use it up. */
export function SignInLinkScreen({ route, navigation }: ScreenProps<'SignInLink'>) {
  const { token, next } = route.params ?? {};
  const village = useVillage();
  const isSignedIn = useProfile() !== null;
  const { buildAction } = useLinkBuilder();
  const returnPath = v.is(appPathSchema, next) ? next : undefined;

  function replaceWithPath(path: string): void {
    const action = buildAction(path);
    navigation.dispatch(
      action.type === 'NAVIGATE' ? StackActions.popTo(action.payload.name, action.payload.params) : action,
    );
  }

  const signIn = useMutation({
    mutationFn: useSignIn(),
    onSuccess({ email }) {
      showToast(`Signed in as ${email}`);
      replaceWithPath(returnPath ?? '/more');
    },
  });

  const isLinkRejected = signIn.error instanceof ApiError && signIn.error.status < 500;
  return (
    <Screen title="Sign in">
      {token && !isLinkRejected ? (
        <PromptCard
          icon="email-check-outline"
          title="One more tap"
          message={`Finish signing in to the ${village.name} guide on this device.`}
        >
          {signIn.error && <Callout role="alert" tone="danger" message={signIn.error.message} />}
          <Button
            label="Sign in"
            isBusy={signIn.isPending}
            onPress={() => signIn.mutate({ link_token: token })}
          />
        </PromptCard>
      ) : (
        <PromptCard
          icon="link-variant-off"
          tone="warning"
          title="This link no longer works"
          message="It has expired or has already been used."
        >
          <Button
            label={isSignedIn ? 'Continue' : 'Get a new link'}
            onPress={() => replaceWithPath(returnPath ?? '/sign-in')}
          />
        </PromptCard>
      )}
    </Screen>
  );
}
