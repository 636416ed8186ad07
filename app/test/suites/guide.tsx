import { getAllDayTimes } from '@fingerpost/domain/rules/event-schedule';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { AddToCalendarButton } from '@/components/calendar/AddToCalendarButton';
import { SubscribeButton } from '@/components/calendar/SubscribeButton';
import { ContactRows } from '@/components/contact/ContactRows';
import { EventDetailScreen } from '@/screens/guide/EventDetailScreen';
import { pressButton } from '../support/controls';
import { mockServer, renderScreen, SERVER_URL, VILLAGE } from '../support/renderScreen';

const EVENT = {
  id: 'event-id',
  title: 'Jazz <b>night</b>',
  venue: 'Village Plaza',
  description: 'Bring a chair.',
  starts_at: '2099-03-12T07:00:00.000Z',
  ends_at: '2099-03-12T10:00:00.000Z',
  all_day: false,
  image_url: null,
  published: true,
};

const platformVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(() => {
  platformVersion.mockReturnValue(Platform.select({ ios: '17.0', android: 36 }));
});

function renderEventDetail() {
  mockServer({ 'GET /events': [EVENT] });
  return renderScreen(EventDetailScreen, { name: 'EventDetail', params: { id: EVENT.id } });
}

describe('Add to calendar', () => {
  test('opens the system editor with the event and asks for no permission', async () => {
    await renderEventDetail();

    await pressButton('Add to calendar');

    expect(await screen.findByText('Added to your calendar.')).toBeOnTheScreen();
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: EVENT.title,
      location: EVENT.venue,
      notes: EVENT.description,
      allDay: false,
      startDate: new Date(EVENT.starts_at),
      endDate: new Date(EVENT.ends_at),
      timeZone: VILLAGE.time_zone,
    });
  });

  test('puts an all-day entry on its village date in the device’s zone', async () => {
    const entry = { ...EVENT, ...getAllDayTimes('2027-04-04', VILLAGE.time_zone) };
    await renderScreen(() => <AddToCalendarButton entry={entry} />);

    await pressButton('Add to calendar');

    await screen.findByText('Added to your calendar.');
    const deviceNoon = new Date(2027, 3, 4, 12);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allDay: true, startDate: deviceNoon, endDate: deviceNoon }),
    );
  });

  test('reports an editor that cannot open', async () => {
    createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
    await renderScreen(() => <AddToCalendarButton entry={EVENT} />);

    await pressButton('Add to calendar');

    expect(await screen.findByText(/Your calendar could not be opened/)).toBeOnTheScreen();
  });

  if (Platform.OS === 'ios') {
    test('offers Settings when iOS 16 refuses calendar access', async () => {
      platformVersion.mockReturnValue('16.7');
      await renderScreen(() => <AddToCalendarButton entry={EVENT} />);

      await pressButton('Add to calendar');
      await pressButton('Open settings');

      expect(openSettings).toHaveBeenCalled();
      expect(createEventInCalendarAsync).not.toHaveBeenCalled();
    });
  }
});

test('Share passes the public link in the field that the platform reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderEventDetail();

  await pressButton(`Share ${EVENT.title}`);

  const [content] = share.mock.lastCall;
  expect(Platform.select({ ios: content.url, android: content.message })).toContain(
    `${SERVER_URL}/events/event-id`,
  );
});

test('an event that the cached list lacks is not called unlisted while the list refreshes', async () => {
  mockServer({ 'GET /events': [] });
  const { services } = await renderScreen(EventDetailScreen, {
    name: 'EventDetail',
    params: { id: EVENT.id },
  });
  await screen.findByText('This event is not listed');
  let sendEvents;
  mockServer({ 'GET /events': () => new Promise((resolve) => (sendEvents = resolve)) });

  await act(async () => void services.queryClient.invalidateQueries());

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  sendEvents([EVENT]);
  expect(await screen.findByText(EVENT.description)).toBeOnTheScreen();
});

describe('hand-offs', () => {
  test.each([
    [{ phone: '(02) 5550 0100 ext. 4' }, 'tel:0255500100'],
    [{ email: 'rates?bcc=x@village.example' }, 'mailto:rates%3Fbcc%3Dx@village.example'],
    [{ website: 'https://bakery.example/menu' }, 'https://bakery.example/menu'],
  ])('%o opens %s', async (details, expectedUrl) => {
    await renderScreen(() => <ContactRows {...details} />);

    await userEvent.press(screen.getByRole('button'));

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('a device that cannot call shows the number', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
    await renderScreen(() => <ContactRows phone="02 5550 0100" />);

    await pressButton(/Call/);

    expect(await screen.findByText(/The number is 02 5550 0100/)).toBeOnTheScreen();
  });

  test('Subscribe opens the feed as a webcal link', async () => {
    await renderScreen(SubscribeButton);

    await pressButton('Subscribe');
    await pressButton('Open in calendar app');

    expect(openURL).toHaveBeenCalledWith('webcal://guide.village.example/api/events.ics');
  });
});
