import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { showToast } from '@/lib/toasts';
import { Button } from '../base/Button';

export function AllowNotificationsButton() {
  const registration = useMutation({
    mutationFn: usePushRegistration().requestPush,
    onSuccess(isRegistered) {
      if (isRegistered) return;
      // After a refusal the system does not ask again, so only its settings can grant the permission.
      showToast('Notifications could not be turned on.', 'info', {
        label: 'Open settings',
        onPress: openSettings,
      });
    },
  });
  return (
    <Button
      label="Notify this phone instead"
      icon="bell-outline"
      variant="tinted"
      size="small"
      isBusy={registration.isPending}
      onPress={registration.mutate}
    />
  );
}
