import { useMutation } from '@tanstack/react-query';
import { saveProfileChanges } from '@/lib/profileRequests';
import { showErrorToast } from '@/lib/toasts';
import { useAppServices } from './useAppServices';
import { usePushRegistration } from './usePushRegistration';

export function useGroundAlertsToggle() {
  const services = useAppServices();
  const { requestPush } = usePushRegistration();
  return useMutation({
    // Mutations in one scope run serially, so the last tap decides.
    scope: { id: 'groundAlerts' },
    mutationFn: (isOn: boolean) => saveProfileChanges(services, { ground_alerts: isOn }),
    onSuccess(_result, isOn) {
      if (isOn) void requestPush();
    },
    onError: showErrorToast,
  });
}
