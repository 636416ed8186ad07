import { importRows } from '../../../server/test/support/import-files';
import { createRecord } from '../../../server/test/support/records';
import { chooseFile } from '../../support/file-chooser';

const STORED_TRADERS = `Name,Category,Address,Phone,Lat,Lng
Banksia Books,Shops,"8 Main Street, Wattle Cove",02 5550 0104,-33.8149,151.1711
Cove Cycles,Shops,"21 Station Road, Wattle Cove",02 5550 0105,-33.816,151.171`;

const IMPORTED_TRADERS = `Chamber of Commerce members

Trading name,Street,Suburb,Telephone,Latitude,Longitude,Member since
Banksia Books,8 Main Street,Wattle Cove,02 5550 0199,-33.8149,151.1711,2009
Gumnut Toys,4 Plaza Lane,Wattle Cove,02 5550 0106,,,2021
Harbour Framing,30 Beach Parade,Wattle Cove,02 5550 0107,near the wharf,151.172,2015
Cove Cycles,21 Station Road,Wattle Cove,02 5550 0105,-33.816,151.171,2018`;

const LONG_BUSINESS_NAME = 'Acacia Picture Framing, Mirrors and Conservation Mounting Co';

async function openBusinessWithSplitShifts(page, server) {
  const { body: businesses } = await (await server.signInStaff()).get('/api/staff/businesses');
  const { id } = businesses.findLast((business) => business.weekly_hours?.periods.length > 7);
  await page.goto(`/staff/lists/businesses/${id}`);
  await page.getByRole('button', { name: 'Save business' }).waitFor();
}

async function causeEventConflict(page, server) {
  const staff = await server.signInStaff();
  const { id } = await createRecord(staff, 'events');
  await page.goto(`/staff/lists/events/${id}`);
  await page.getByRole('textbox', { name: 'Venue' }).fill('Village Plaza');
  await staff.patch(`/api/staff/events/${id}`).send({ venue: 'Memorial Hall' });
  await page.getByRole('button', { name: 'Save event' }).click();
  await page.getByText('Someone else changed this too').waitFor();
}

async function addBusinessWithoutPin(page, server) {
  const values = { name: LONG_BUSINESS_NAME, address: '70 Wattle St', lat: null, lng: null };
  await createRecord(await server.signInStaff(), 'businesses', values);
  await page.reload();
  await page.getByRole('heading', { name: LONG_BUSINESS_NAME }).waitFor();
}

async function previewImport(page, server) {
  await importRows(await server.signInStaff(), 'businesses', STORED_TRADERS);
  await chooseFile(page, 'Choose a file', 'Chamber members.csv', IMPORTED_TRADERS);
  await page.getByText('Nothing is saved yet').waitFor();
}

async function applyImport(page, server) {
  await previewImport(page, server);
  await page.getByRole('button', { name: 'Import 2 businesses' }).click();
  await page.getByText('Import finished').waitFor();
}

const IMPORT_SCENE = { path: '/staff/imports/businesses', isEmpty: true };

export const scenes = [
  { name: 'staff-list', path: '/staff/lists/events' },
  { name: 'staff-form-business', path: '/staff', prepare: openBusinessWithSplitShifts },
  { name: 'staff-form-conflict', path: '/staff', isEmpty: true, prepare: causeEventConflict },
  { name: 'staff-needs-pin', path: '/staff/needs-a-pin', prepare: addBusinessWithoutPin },
  { ...IMPORT_SCENE, name: 'staff-import-start' },
  { ...IMPORT_SCENE, name: 'staff-import-preview', prepare: previewImport },
  { ...IMPORT_SCENE, name: 'staff-import-finished', prepare: applyImport },
].map((scene) => ({ ...scene, role: 'staff' }));
