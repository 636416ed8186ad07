import type { KeyboardEvent } from 'react';
import type { KeyboardControl } from './keyboardProps';

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** Safari scrolls a region by keyboard only if it or its content is focusable. */
export const SCROLL_KEYBOARD_PROPS = { tabIndex: 0 };

function findSibling(control: HTMLElement, step: number): HTMLElement | undefined {
  const group = control.closest('[role="radiogroup"], [role="tablist"]');
  const selector = ':is([role="radio"], [role="tab"]):not([aria-disabled="true"])';
  const siblings = Array.from(group?.querySelectorAll<HTMLElement>(selector) ?? []);
  return siblings.at((siblings.indexOf(control) + step) % siblings.length);
}

/** Adds the keys that react-native-web lacks: Space for other roles than button, and arrows within a group. */
export function getControlKeyboardProps({ role, onPress, isSelectionManual }: KeyboardControl): object {
  function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.altKey || event.metaKey) return;
    const step = ARROW_STEPS[event.key];
    const sibling = step ? findSibling(event.currentTarget, step) : undefined;
    if (event.key === ' ') {
      event.preventDefault();
      if (event.currentTarget.ariaDisabled !== 'true') onPress();
    } else if (sibling) {
      event.preventDefault();
      sibling.focus();
      if (role === 'radio' && !isSelectionManual) sibling.click();
    }
  }

  return role === 'button' ? {} : { onKeyDown: handleKeyDown };
}
