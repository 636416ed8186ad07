import { requestConfirmation } from '@/lib/confirmation';
import { Button } from '../../base/Button';
import { Callout } from '../../base/Callout';

export function DraftNotice({ onDiscard }: { onDiscard(): void }) {
  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Its description, photo and pin will be removed from this device.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Callout
      tone="info"
      icon="pencil-outline"
      title="We kept your draft"
      action={<Button label="Start again" variant="quiet" size="small" onPress={confirmDiscard} />}
    />
  );
}
