import { buildCalendar, importRows } from '../../../server/test/support/import-files';
import { chooseFile } from '../../support/file-chooser';
import { expect } from '../../support/fixtures';

const STORED_TRADERS = `Name,Category,Address,Phone,Lat,Lng
Banksia Books,Shops,"8 Main Street, Wattle Cove",02 5550 0104,-33.8149,151.1711
Cove Cycles,Shops,"21 Station Road, Wattle Cove",02 5550 0105,-33.816,151.171`;

const TRADERS = `Chamber of Commerce members

Trading name,Street,Suburb,Telephone,Latitude,Longitude,Member since
Banksia Books,8 Main Street,Wattle Cove,02 5550 0199,-33.8149,151.1711,2009
Gumnut Toys,4 Plaza Lane,Wattle Cove,02 5550 0106,,,2021
Harbour Framing,30 Beach Parade,Wattle Cove,02 5550 0107,near the wharf,151.172,2015
Cove Cycles,21 Station Road,Wattle Cove,02 5550 0105,-33.816,151.171,2018`;

const CALENDAR = buildCalendar([
  [
    'UID:market',
    'SUMMARY:Growers’ market',
    'LOCATION:Village Plaza',
    'DTSTART:20200104T080000',
    'DURATION:PT5H',
    'RRULE:FREQ=WEEKLY',
  ],
]);

async function previewFile(page, name, content) {
  await chooseFile(page, 'Choose a file', name, content);
  await expect(page.getByText('Nothing is saved yet')).toBeVisible();
}

async function previewTraders(page, server) {
  await importRows(await server.signInStaff(), 'businesses', STORED_TRADERS);
  await previewFile(page, 'Chamber members.csv', TRADERS);
}

const businessImport = { path: '/staff/imports/businesses', role: 'staff', isEmpty: true };
const eventImport = { ...businessImport, path: '/staff/imports/events' };

export const scenes = [
  { ...businessImport, name: 'import-start' },
  { ...businessImport, name: 'import-preview', prepare: previewTraders },
  {
    ...businessImport,
    name: 'import-finished',
    async prepare(page, server) {
      await previewTraders(page, server);
      await page.getByRole('button', { name: 'Import 2 businesses' }).click();
      await expect(page.getByText('Import finished')).toBeVisible();
    },
  },
  {
    ...businessImport,
    name: 'import-refused',
    prepare: (page) => previewFile(page, 'Members.csv', '%PDF-1.7'),
  },
  {
    ...eventImport,
    name: 'import-date-order',
    prepare: (page) => previewFile(page, 'Autumn.csv', 'Event,Date,Time\nAutumn fair,3/4/2098,10am-2pm'),
  },
  { ...eventImport, name: 'import-calendar', prepare: (page) => previewFile(page, 'Plaza.ics', CALENDAR) },
];
