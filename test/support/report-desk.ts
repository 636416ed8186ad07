import { createRecord } from '../../server/test/support/records';
import { storeSession } from './fixtures';

export const TEMPLATE = {
  title: 'We will inspect',
  body: 'An officer will inspect it this week.',
  status: 'acknowledged',
};

export async function openDesk(page, staff, path = '/staff/reports') {
  await createRecord(staff, 'reply-templates', TEMPLATE);
  await storeSession(page, staff);
  await page.goto(path);
}

export function getQueueRows(page, reference = 'R-') {
  return page.getByTestId('report-queue').getByRole('button', { name: new RegExp(`^${reference}`) });
}
