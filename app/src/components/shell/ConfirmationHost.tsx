import { useStore } from '@/hooks/useStore';
import { confirmationStore } from '@/lib/confirmation';
import { Button } from '../base/Button';
import { Dialog } from '../base/Dialog';
import { Text } from '../base/Text';

export function ConfirmationHost() {
  const request = useStore(confirmationStore);
  if (!request) return null;
  return (
    <Dialog
      title={request.title}
      onClose={() => request.respond(false)}
      actions={
        <>
          <Button
            label={request.cancelLabel ?? 'Go back'}
            variant="secondary"
            onPress={() => request.respond(false)}
          />
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => request.respond(true)}
          />
        </>
      }
    >
      <Text>{request.message}</Text>
    </Dialog>
  );
}
