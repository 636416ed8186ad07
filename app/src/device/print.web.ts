import type { Markup } from '@fingerpost/domain/html';
import { buildPrintDocument } from '@/lib/printLayout';

const FRAME_ID = 'print-frame';

/** Prints from an off-screen frame, since expo-print's web version can only print the app's own page. */
export async function printDocument(title: string, body: Markup): Promise<void> {
  // The frame stays until the next call, since `print` does not block in every browser.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = title;
  frame.inert = true;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; top: 0; right: 100%; width: 182mm; height: 269mm; border: 0';
  frame.srcdoc = buildPrintDocument(title, body);
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
