import { createRecord } from '../../../server/test/support/records';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

/** Returns the scene of the form for the last record of a list that `isMatch` accepts. */
function buildRecordScene(name, listName, { isMatch = () => true, prepare } = {}) {
  return {
    name,
    path: `/staff/lists/${listName}`,
    async prepare(page, server) {
      const staff = await server.signInStaff();
      const record = (await staff.get(`/api/staff/${listName}`)).body.findLast(isMatch);
      await page.goto(`/staff/lists/${listName}/${record.id}`);
      await page.getByRole('button', { name: /^Save / }).waitFor();
      await prepare?.(page, staff, record);
    },
  };
}

export const scenes = [
  ...['businesses', 'events', 'offers'].map((listName) => ({
    name: `staff-list-${listName}`,
    path: `/staff/lists/${listName}`,
  })),
  { name: 'staff-list-empty', path: '/staff/lists/services', isEmpty: true },
  buildRecordScene('staff-form-business', 'businesses', {
    isMatch: (business) => business.weekly_hours?.periods.length > 7,
  }),
  buildRecordScene('staff-form-event', 'events'),
  buildRecordScene('staff-form-repeat', 'events', { prepare: (page) => pressButton(page, 'Repeat weekly') }),
  buildRecordScene('staff-form-qr-code', 'events', { prepare: (page) => pressButton(page, 'Print QR code') }),
  buildRecordScene('staff-form-car-park', 'car-parks'),
  buildRecordScene('staff-form-conflict', 'contacts', {
    async prepare(page, staff, { id }) {
      await staff.patch(`/api/staff/contacts/${id}`).send({ phone: '02 5550 0177' });
      await page.getByRole('textbox', { name: 'Phone' }).fill('02 5550 0188');
      await pressButton(page, 'Save contact');
      await page.getByText('Someone else changed this too').waitFor();
    },
  }),
  {
    name: 'staff-form-errors',
    path: '/staff/lists/offers/new',
    prepare: (page) => pressButton(page, 'Save offer'),
  },
  { name: 'staff-form-notice', path: '/staff/lists/notices/new' },
  {
    name: 'staff-needs-pin',
    path: '/staff/needs-a-pin',
    async prepare(page, server) {
      const business = { name: 'Acacia Framing', address: '70 Wattle St', lat: null, lng: null };
      await createRecord(await server.signInStaff(), 'businesses', business);
      await page.reload();
      await page.getByRole('heading', { name: business.name }).waitFor();
    },
  },
].map((scene) => ({ ...scene, role: 'staff' }));
