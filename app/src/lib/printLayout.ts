import { html, Markup } from '@fingerpost/domain/html';
import { lightTheme } from '@/styles';

const { colors } = lightTheme;

const PRINT_STYLES = new Markup(`
  @page { margin: 14mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: ${colors.text}; font: 11pt/1.4 system-ui, sans-serif; overflow-wrap: break-word; }
  h1 { margin: 0 0 3mm; padding-bottom: 2mm; border-bottom: 2pt solid ${colors.leafGreen}; font-size: 20pt; }
  h2 { margin: 5mm 0 2mm; font-size: 12pt; break-after: avoid; }
  h1, h2 { color: ${colors.deepGreen}; }
  p { margin: 0 0 2mm; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 1.5mm 3mm 1.5mm 0; border-bottom: 0.5pt solid ${colors.controlBorder}; text-align: left; vertical-align: top; }
  tr, img, svg { break-inside: avoid; }
  img, svg { max-width: 100%; }
  .muted { color: ${colors.mutedText}; font-size: 9.5pt; }
  .multiline { white-space: pre-line; }
  .centered { text-align: center; }
  .columns { display: flex; gap: 5mm; }
  .columns > * { flex: 1; min-width: 0; }
  .checkbox { display: inline-block; width: 5mm; height: 5mm; border: 1pt solid; border-radius: 1mm; text-align: center; line-height: 1.1; }
`);

export function buildPrintDocument(title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${PRINT_STYLES}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
