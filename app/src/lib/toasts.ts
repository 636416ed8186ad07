import { createStore } from './store';

export interface Toast {
  message: string;
  tone: 'success' | 'danger' | 'info';
  action?: { label: string; onPress(): void };
}

export const toastStore = createStore<Toast | null>(null);

export function showToast(message: string, tone: Toast['tone'] = 'success', action?: Toast['action']): void {
  toastStore.setState({ message, tone, action });
}

export function showErrorToast(error: Error): void {
  showToast(error.message, 'danger');
}
