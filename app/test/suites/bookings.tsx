import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NewBookingScreen } from '@/screens/bookings/NewBookingScreen';
import { StaffCleanupOptionsScreen } from '@/screens/staff/bookings/StaffCleanupOptionsScreen';
import { mockServer, renderScreen, RESIDENT, VILLAGE } from '../support/renderScreen';

const DRAFT_KEY = 'private:draft:booking';
const COLLECTION_DATE = {
  id: '5d6f0c1e-8a55-4f0b-9a51-0f6f3f0e7a01',
  date: '2099-01-10',
  slots: 10,
  booked: 0,
};
const DRAFT = {
  id: expect.any(String),
  address: '7 Ferry Road',
  collection_date_id: COLLECTION_DATE.id,
  items: ['Furniture'],
  volume_m3: 1,
};

/** Fills in the form and sends it to a server that saves it, and then replies with `sendReply(booking)`. */
async function submitBooking(sendReply) {
  const bookings = [];
  mockServer({
    'GET /collection-dates': [COLLECTION_DATE],
    'GET /bookings': () => bookings,
    'POST /bookings': ({ body }) => {
      bookings.push({
        ...JSON.parse(body),
        reference: 'C-1001',
        status: 'requested',
        collection_date: COLLECTION_DATE.date,
      });
      return sendReply(bookings[0]);
    },
  });
  const pushGateway = { register: jest.fn(async () => null), onReceive: () => () => {} };
  const rendered = await renderScreen(NewBookingScreen, {
    name: 'NewBooking',
    profile: RESIDENT,
    pushGateway,
  });
  fireEvent.changeText(await screen.findByLabelText('Street address'), DRAFT.address);
  await userEvent.press(await screen.findByRole('radio', { name: /10 January 2099/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Furniture' }));
  await userEvent.press(screen.getByRole('radio', { name: /1 cubic metre/ }));
  expect(JSON.parse(await AsyncStorage.getItem(DRAFT_KEY)).values).toEqual(DRAFT);
  expect(pushGateway.register).not.toHaveBeenCalled();
  await userEvent.press(screen.getByRole('button', { name: 'Book cleanup' }));
  return { ...rendered, pushGateway, bookings };
}

test('push permission is asked after a booking is sent', async () => {
  const { pushGateway } = await submitBooking((booking) => booking);

  await waitFor(() => expect(pushGateway.register).toHaveBeenCalledTimes(1));
});

test('a booking whose reply was lost opens its confirmation and ends the draft', async () => {
  const { navigation, bookings } = await submitBooking(() =>
    Promise.reject(new TypeError('Network request failed')),
  );

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'BookingDetail',
      params: { id: bookings[0].id },
    }),
  );
  expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
});

test("after a conflict, the options form keeps what was typed and takes a colleague's other changes", async () => {
  let village = VILLAGE;
  mockServer({
    'GET /village': () => village,
    'PATCH /staff/cleanup-options': ({ body }) => {
      const changes = JSON.parse(body);
      if (changes.version !== village.version) {
        return new Response(JSON.stringify({ code: 'version_conflict', message: 'Changed.' }), {
          status: 409,
        });
      }
      village = { ...village, ...changes, version: village.version + 1 };
      return village;
    },
  });
  await renderScreen(StaffCleanupOptionsScreen, { name: 'StaffCleanupOptions', profile: RESIDENT });
  fireEvent.changeText(await screen.findByLabelText('Not accepted'), 'Glass.');
  village = { ...village, cleanup_items: ['Carpet'], version: 2 };

  await userEvent.press(screen.getByRole('button', { name: 'Save rules' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Load theirs and keep my edits' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save rules' }));

  await screen.findByText('Saved. Residents see this now.');
  expect(village).toMatchObject({ cleanup_items: ['Carpet'], cleanup_exclusions: 'Glass.', version: 3 });
});
