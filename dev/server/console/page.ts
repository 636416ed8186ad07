import { html, type Markup } from '@fingerpost/domain/html';
import { type Faults, REFUSAL_MESSAGES } from '../faults';
import { TEST_LOGINS } from '../sample/village';
import type { CaughtMail } from '../stand-ins/mail-catcher';
import type { RecordedPush } from '../stand-ins/push-recorder';

const MAX_SHOWN_MESSAGES = 50;

export interface ConsoleState {
  faults: Faults;
  mail: CaughtMail[];
  pushes: RecordedPush[];
}

const HEAD = html`<meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Fingerpost dev console</title>
  <style>
    body {
      max-width: 1160px;
      margin: auto;
      padding: 16px;
      background: #f5f8f4;
      color: #1b1b1b;
      font: 15px/22px system-ui;
    }
    header {
      padding: 8px 24px;
      border-radius: 20px;
      background: #17402a;
      color: #fff;
    }
    header a {
      color: #bfe0c1;
    }
    main {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
      gap: 16px;
    }
    article,
    form {
      display: grid;
      gap: 8px;
      margin-bottom: 8px;
      padding: 16px;
      border: 1px solid #d7e4d7;
      border-radius: 16px;
      background: #fff;
    }
    article p {
      margin: 0;
      white-space: pre-line;
      overflow-wrap: anywhere;
    }
    label {
      display: flex;
      justify-content: space-between;
      align-items: center;
      gap: 8px;
    }
    input[type='number'],
    select {
      width: 96px;
      padding: 6px;
      box-sizing: border-box;
      font: inherit;
    }
    button {
      padding: 12px;
      border: 0;
      border-radius: 10px;
      background: #2e7d32;
      color: #fff;
      font: inherit;
      font-weight: 600;
    }
  </style>`;

function renderFaultForm({ delayMs, isFailing, refusalStatus, catalogueDelayMs }: Faults): Markup {
  return html`<form method="post" action="/dev/faults">
    <label>API delay in ms <input type="number" min="0" name="delayMs" value="${delayMs}" /></label>
    <label>API drops connections <input type="checkbox" name="isFailing" ${isFailing && 'checked'} /></label>
    <label>
      API refuses with
      <select name="refusalStatus">
        <option value="0">Nothing</option>
        ${Object.keys(REFUSAL_MESSAGES).map((status) => html`<option ${Number(status) === refusalStatus && 'selected'}>${status}</option>`)}
      </select>
    </label>
    <label
      >Catalogue delay in ms <input type="number" min="0" name="catalogueDelayMs" value="${catalogueDelayMs}"
    /></label>
    <button>Apply switches</button>
  </form>`;
}

function renderMail({ to, subject, text }: CaughtMail): Markup {
  const [link] = /^.*: (http\S+)$/m.exec(text)?.slice(1) ?? [];
  return html`<article>
    <strong>${subject}</strong><small>To ${to}</small>
    <p>${text}</p>
    ${link && html`<a href="${link}">Open its link</a>`}
  </article>`;
}

function renderPush({ token, title, body, path }: RecordedPush): Markup {
  return html`<article>
    <strong>${title}</strong><small>To ${token}, opens ${path}</small>
    <p>${body}</p>
  </article>`;
}

function renderLatest<Message>(
  title: string,
  messages: Message[],
  renderMessage: (message: Message) => Markup,
): Markup {
  const articles = messages.slice(-MAX_SHOWN_MESSAGES).reverse().map(renderMessage);
  return html`<section>
    <h2>${title}</h2>
    ${articles.length > 0 ? articles : html`<article>None yet. Reload to check.</article>`}
  </section>`;
}

export function renderConsolePage({ faults, mail, pushes }: ConsoleState): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        ${HEAD}
      </head>
      <body>
        <header>
          <h1>Fingerpost dev console</h1>
          <p>
            <a href="/">Open the app</a> and sign in as ${TEST_LOGINS.resident} or ${TEST_LOGINS.staff}. Then
            <a href="/dev">reload this page</a> for the code.
          </p>
        </header>
        <main>
          ${renderLatest('Mail', mail, renderMail)} ${renderLatest('Pushes', pushes, renderPush)}
          <section>
            <h2>Switches</h2>
            ${renderFaultForm(faults)}
            <form method="post" action="/dev/reset">
              <label>Discard every change <input type="checkbox" required /></label>
              <button>Reset the sample village</button>
            </form>
          </section>
        </main>
      </body>
    </html>`;
}
