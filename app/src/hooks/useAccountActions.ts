import { accountRoutes } from '@fingerpost/domain/routes/account';
import { authRoutes } from '@fingerpost/domain/routes/auth';
import { useMutation } from '@tanstack/react-query';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';
import { useAppServices } from './useAppServices';
import { useNavigate } from './useNavigate';

const LOCAL_SIGN_OUT_CONFIRMATION = {
  title: 'Sign out anyway?',
  message: 'We could not reach the council, so your notifications may keep arriving on this device.',
  confirmLabel: 'Sign out anyway',
};

const DELETION_CONFIRMATION = {
  title: 'Delete your account?',
  message:
    'This removes your email address and photos, and cancels any cleanup you have booked. Your reports stay with the council, no longer linked to you. It cannot be undone.',
  confirmLabel: 'Delete my account',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

export function useAccountActions() {
  const { api, session } = useAppServices();
  const { replaceWith } = useNavigate();

  async function endLocalSession(toastMessage: string): Promise<void> {
    replaceWith('More');
    await session.end();
    showToast(toastMessage);
  }

  const signOut = useMutation({
    async mutationFn() {
      try {
        await api.call(authRoutes.deleteSession, {});
      } catch {
        // Only the server can remove the push token. Everything else is cleared on the device.
        const { token, profile } = session.store.getState();
        if (token && profile?.push_token && !(await requestConfirmation(LOCAL_SIGN_OUT_CONFIRMATION))) return;
      }
      await endLocalSession('You are signed out.');
    },
    onError: showErrorToast,
  });

  const deleteAccount = useMutation({
    async mutationFn() {
      if (!(await requestConfirmation(DELETION_CONFIRMATION))) return;
      await api.call(accountRoutes.delete, {});
      await endLocalSession('Your account has been deleted.');
    },
    onError: showErrorToast,
  });

  return { signOut, deleteAccount };
}
