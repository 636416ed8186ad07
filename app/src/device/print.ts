import type { Markup } from '@fingerpost/domain/html';
import { printAsync } from 'expo-print';
import { buildPrintDocument } from '@/lib/printLayout';

// iOS ignores the style sheet's `@page` margin. These are in points.
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** Opens the system's print dialog. `body` brings its own heading; `title` names the document. */
export async function printDocument(title: string, body: Markup): Promise<void> {
  try {
    await printAsync({ html: buildPrintDocument(title, body), margins: IOS_MARGINS });
  } catch (error) {
    // iOS rejects with this code when the dialog is canceled.
    if ((error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE') return;
    throw new Error('This could not be printed. Check the printer and try again.', { cause: error });
  }
}
