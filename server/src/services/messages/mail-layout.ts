import { html } from '@fingerpost/domain/html';
import type { MailMessage } from '../../gateways/mail';
import type { MessageContent } from '../../job-payloads';
import type { Settings } from '../../settings';

export function composeMail(settings: Settings, to: string, content: MessageContent): MailMessage {
  const { subject, paragraphs, linkLabel, unsubscribe } = content;
  const url = settings.PUBLIC_URL + content.path;
  const unsubscribeUrl = unsubscribe && settings.PUBLIC_URL + unsubscribe.pagePath;
  const body = html`<!doctype html>
    <html lang="en">
      <body style="margin:0;padding:24px;background:#F5F8F4;color:#1B1B1B;font:16px/24px Arial,sans-serif">
        <div
          style="max-width:520px;margin:auto;padding:24px;background:#FFFFFF;border:1px solid #D7E4D7;border-radius:16px"
        >
          <p style="margin:0;color:#2E7D32;font-weight:bold">${settings.VILLAGE_NAME}</p>
          <h1 style="margin:8px 0 16px;font-size:22px;line-height:30px">${subject}</h1>
          ${paragraphs.map((paragraph) => html`<p style="white-space:pre-line">${paragraph}</p>`)}
          <p>
            <a
              href="${url}"
              style="display:inline-block;padding:12px 20px;background:#2E7D32;color:#FFFFFF;border-radius:10px;font-weight:bold;text-decoration:none"
              >${linkLabel}</a
            >
          </p>
          <p style="margin:24px 0 0;color:#4A4A4A;font-size:13px">
            ${settings.COUNCIL_NAME}
            ${unsubscribeUrl && html`· <a href="${unsubscribeUrl}" style="color:inherit">Unsubscribe</a>`}
          </p>
        </div>
      </body>
    </html>`;
  const textBlocks = [...paragraphs, `${linkLabel}: ${url}`, settings.COUNCIL_NAME];
  if (unsubscribeUrl) textBlocks.push(`Unsubscribe: ${unsubscribeUrl}`);
  const headers = unsubscribe && {
    'List-Unsubscribe': `<${settings.PUBLIC_URL}${unsubscribe.routePath}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
  return { to, subject, text: textBlocks.join('\n\n'), html: body.source, headers };
}
