import { expect } from './fixtures';

/** Submits the open Sign in screen's first step, and returns the code and link from the email. */
export async function requestSignInEmail(page, server, email) {
  await page.getByRole('textbox', { name: 'Email address', exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  return readSignInEmail(server);
}

export function readSignInEmail(server) {
  const { subject, text } = server.mail.findLast((message) => message.subject.includes('sign-in code'));
  return { code: /\d{6}/.exec(subject)[0], link: /http\S+/.exec(text)[0] };
}

export async function submitCode(page, code) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signInWithCode(page, server, email) {
  const { code } = await requestSignInEmail(page, server, email);
  await submitCode(page, code);
}
