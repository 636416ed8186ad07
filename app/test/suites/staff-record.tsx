import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import Svg from 'react-native-svg';
import { StaffRecordScreen } from '@/screens/staff/lists/StaffRecordScreen';
import { pressButton } from '../support/controls';
import { createCacheFile } from '../support/photoMocks';
import { mockServer, renderScreen, RESIDENT, SERVER_URL } from '../support/renderScreen';

const PICTURE_URL = '/api/pictures/0a1b2c3d-0000-4000-8000-000000000000';
const EVENT = {
  id: 'event-id',
  version: 3,
  title: 'Fair <b>& fête</b>',
  starts_at: '2098-06-01T00:00:00.000Z',
  ends_at: '2098-06-01T02:00:00.000Z',
  all_day: false,
  venue: '',
  description: '',
  image_url: null,
  published: true,
};

const handleUpdate = jest.fn(() => EVENT);
const handleUpload = jest.fn(() => ({ url: PICTURE_URL }));

function renderForm(params) {
  return renderScreen(StaffRecordScreen, {
    name: 'StaffRecord',
    params,
    profile: { ...RESIDENT, role: 'staff' },
  });
}

function renderEventForm() {
  mockServer({
    'GET /staff/events/event-id': EVENT,
    'PATCH /staff/events/event-id': handleUpdate,
    'POST /staff/pictures': handleUpload,
  });
  return renderForm({ list: 'events', id: EVENT.id });
}

function mockPickedPicture(byteCount) {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [createCacheFile(byteCount)] });
}

test('a chosen picture is uploaded and is the only field saved', async () => {
  mockPickedPicture(100);
  await renderEventForm();

  await pressButton('Choose picture');
  await screen.findByRole('button', { name: 'Remove picture' });
  await pressButton('Save event');

  await screen.findByText(/^Saved/);
  expect(JSON.parse(handleUpdate.mock.lastCall[0].body)).toEqual({ image_url: PICTURE_URL, version: 3 });
});

test('the picker is asked to convert HEIC photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await renderEventForm();

  await pressButton('Choose picture');

  const [options] = launchImageLibraryAsync.mock.lastCall;
  expect(options.preferredAssetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

test('a picture over 10 MB is refused without an upload', async () => {
  mockPickedPicture(10 * 1024 * 1024 + 1);
  await renderEventForm();

  await pressButton('Choose picture');

  expect(await screen.findByText('That picture is too large.')).toBeOnTheScreen();
  expect(handleUpload).not.toHaveBeenCalled();
});

test('saving an unchanged ground is sent, to renew its time', async () => {
  const ground = {
    id: 'ground-id',
    version: 2,
    name: 'Top Oval',
    status: 'open',
    note: null,
    next_inspection_at: null,
  };
  const handleGroundUpdate = jest.fn(() => ground);
  mockServer({
    'GET /staff/grounds/ground-id': ground,
    'PATCH /staff/grounds/ground-id': handleGroundUpdate,
  });
  await renderForm({ list: 'grounds', id: ground.id });

  await pressButton('Save ground');

  await screen.findByText(/^Saved/);
  expect(JSON.parse(handleGroundUpdate.mock.lastCall[0].body)).toEqual({ version: 2 });
});

test('going back with unsaved text asks first', async () => {
  const { navigation } = await renderEventForm();
  const venueInput = await screen.findByLabelText('Venue');
  await act(async () => fireEvent.changeText(venueInput, 'Plaza'));

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(navigation.getCurrentRoute().name).toBe('StaffRecord');
});

test('the QR poster holds the code, the public link and the title as text', async () => {
  const renderSvg = jest.spyOn(Svg.prototype, 'render').mockImplementation(function renderNothing() {
    this.toDataURL = (callback) => callback('cG5n');
    return null;
  });
  await renderEventForm();

  await pressButton('Print QR code');
  await pressButton('Print poster');

  renderSvg.mockRestore();
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toContain('data:image/png;base64,cG5n');
  expect(html).toContain(`${SERVER_URL}/events/event-id`);
  expect(html).not.toContain('<b>');
});
