import { groundRoutes } from '@fingerpost/domain/routes/grounds';
import { PromptCard } from '@/components/account/PromptCard';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Screen } from '@/components/screen/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import type { ScreenProps } from '@/navigation/screenTable';

/** Unsubscribes only on a press, so that a mail scanner that opens the link changes nothing. */
export function GroundsUnsubscribeScreen({ route }: ScreenProps<'GroundsUnsubscribe'>) {
  const { replaceWith } = useNavigate();
  const unsubscribe = useRouteMutation(groundRoutes.unsubscribe);
  return (
    <Screen title="Ground alerts">
      {unsubscribe.isSuccess ? (
        <PromptCard
          icon="check-circle"
          title="Ground alerts are off"
          message="You can turn them on again under Grounds."
        >
          <Button label="See all grounds" variant="secondary" onPress={() => replaceWith('Grounds')} />
        </PromptCard>
      ) : (
        <PromptCard
          icon="bell-off-outline"
          title="Stop ground alerts?"
          message="You will still hear about your own reports and cleanups."
        >
          {unsubscribe.error && <Callout role="alert" tone="danger" message={unsubscribe.error.message} />}
          <Button
            label="Unsubscribe"
            isBusy={unsubscribe.isPending}
            onPress={() => unsubscribe.mutate({ query: { token: route.params?.token ?? '' } })}
          />
        </PromptCard>
      )}
    </Screen>
  );
}
