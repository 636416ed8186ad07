import { createStore } from './store';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const confirmationStore = createStore<
  (ConfirmationRequest & { respond(isConfirmed: boolean): void }) | null
>(null);

/** Shows a dialog and resolves with the answer. iOS cannot present it while another `Dialog` is open. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    confirmationStore.setState({
      ...request,
      respond(isConfirmed) {
        confirmationStore.setState(null);
        resolve(isConfirmed);
      },
    });
  });
}
