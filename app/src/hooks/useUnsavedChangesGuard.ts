import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { confirmPageUnload } from '@/device/pageUnload';
import { requestConfirmation } from '@/lib/confirmation';

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you have entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** While `isDirty`, asks before the screen is removed or the browser reloads. */
export function useUnsavedChangesGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const isBypassed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isBypassed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? confirmPageUnload() : undefined), [isDirty]);

  /** Calls `navigate` without asking. Use it right after a save, when `isDirty` has not rendered as false. */
  function leaveWithoutAsking(navigate: () => void): void {
    isBypassed.current = true;
    navigate();
    isBypassed.current = false;
  }

  return { leaveWithoutAsking };
}
