import { createContext, type ReactNode, use } from 'react';

/**
 * Separates content that changes with each keystroke from the views around it. The content goes in
 * `SlotProvider`'s value and a `Slot` marks its position, so the views' props stay equal and React skips them.
 */
export function createSlots<Name extends string>() {
  const SlotProvider = createContext<Partial<Record<Name, ReactNode>>>({});

  function Slot({ name }: { name: Name }) {
    return use(SlotProvider)[name];
  }

  return { SlotProvider, Slot };
}
