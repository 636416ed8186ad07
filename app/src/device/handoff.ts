import { extractDialString } from '@fingerpost/domain/rules/phone-number';
import { showToast } from '@/lib/toasts';
import { openExternalUrl } from './externalUrl';

function handOffUrl(url: string, failureMessage: string): void {
  openExternalUrl(url).catch(() => showToast(failureMessage, 'danger'));
}

export function callPhone(phone: string): void {
  handOffUrl(`tel:${extractDialString(phone)}`, `The call was not started. The number is ${phone}.`);
}

export function composeEmail(address: string): void {
  // An address may contain `?` and `&`, which would otherwise add headers to the message.
  const encodedAddress = encodeURIComponent(address).replace('%40', '@');
  handOffUrl(`mailto:${encodedAddress}`, `No email app is set up. The address is ${address}.`);
}

export function openWebsite(url: string): void {
  handOffUrl(url, 'That website could not be opened.');
}

export function subscribeToCalendar(feedUrl: string): void {
  handOffUrl(
    feedUrl.replace(/^https?:/, 'webcal:'),
    'No calendar app here takes subscriptions. Copy the link and add it on your calendar’s website.',
  );
}
