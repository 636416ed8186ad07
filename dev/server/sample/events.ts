import type { ClockTime } from '@fingerpost/domain/records/common';
import type { EventScene } from './drawings';

interface SampleEvent {
  title: string;
  venue: string;
  description: string;
  /** Days from today. */
  dayOffset: number;
  /** Start and end times, or the number of days of an all-day event. */
  duration: [ClockTime, ClockTime] | number;
  scene?: EventScene;
  published?: boolean;
}

const PLAZA = 'Village Plaza';
const LIBRARY = 'Wattle Cove Library';
const HALL = 'Community Hall';

type EventRow = [
  dayOffset: number,
  duration: SampleEvent['duration'],
  title: string,
  venue: string,
  description: string,
  scene?: EventScene,
];

const EVENT_ROWS: EventRow[] = [
  [-6, ['10:00', '12:00'], 'Plant swap', PLAZA, 'Bring a cutting and take one home.'],
  [
    -1,
    4,
    'Cove artists’ exhibition',
    HALL,
    'Sixty paintings, prints and pots by local artists. Entry is free, and most works are for sale.',
    'gallery',
  ],
  [
    1,
    ['08:00', '13:00'],
    'Growers’ market',
    PLAZA,
    'Thirty stalls of fruit, vegetables, bread and flowers, straight from the people who grew them. Bring your own bags.',
    'market',
  ],
  [
    1,
    ['18:00', '21:00'],
    'Jazz in the plaza',
    PLAZA,
    'The Ferry Road Quartet plays under the lights. Bring a chair, or book a table at one of the plaza’s restaurants.',
    'concert',
  ],
  [
    2,
    ['07:00', '09:00'],
    'Dawn paddle',
    'Ferry wharf',
    'A gentle guided paddle around the cove. Kayaks and life jackets are provided.',
    'regatta',
  ],
  [
    3,
    ['10:30', '11:15'],
    'Story time',
    LIBRARY,
    'Stories, rhymes and a simple craft for children aged 2 to 5.',
  ],
  [
    4,
    ['18:30', '20:30'],
    'Council meeting',
    'Council Chambers',
    'Open to all. Register by noon if you would like to speak.',
  ],
  [
    5,
    ['07:30', '08:30'],
    'Tai chi on the green',
    'Ferry Park',
    'A free class for every age. Wear flat shoes.',
    'park',
  ],
  [
    6,
    ['20:00', '22:30'],
    'Outdoor cinema',
    'Wattle Oval',
    'A family film on the big screen, with a sausage sizzle from 7 pm.',
    'concert',
  ],
  [
    8,
    ['10:00', '14:00'],
    'Repair café',
    HALL,
    'Volunteers mend toasters, jeans, bikes and toys while you watch and learn.',
  ],
  [
    9,
    ['09:00', '12:00'],
    'Creek planting morning',
    'Creekside Fields',
    'Help to plant 500 native seedlings. Gloves and morning tea are provided.',
    'park',
  ],
  [
    11,
    ['18:00', '19:30'],
    'Author talk: life on the ferries',
    LIBRARY,
    'A retired skipper tells stories from forty years on the harbour.',
    'regatta',
  ],
  [
    13,
    ['17:00', '22:00'],
    'Night noodle market',
    PLAZA,
    'Hawker stalls, lanterns and lion dancers.',
    'market',
  ],
  [
    15,
    1,
    'Garage sale trail',
    'Across the village',
    'More than eighty households open their garages. Collect a map from the library.',
  ],
  [
    16,
    ['09:00', '15:00'],
    'Cove regatta',
    'Ferry wharf',
    'Dinghies, dragon boats and the cardboard boat race.',
    'regatta',
  ],
  [
    19,
    ['14:00', '16:00'],
    'Seniors’ tea dance',
    HALL,
    'A live band and afternoon tea. The community bus can pick you up.',
  ],
  [
    22,
    ['10:00', '13:00'],
    'Dogs’ day out',
    'Quarry Reserve',
    'Free microchipping, an agility course and a prize for the waggiest tail.',
    'park',
  ],
  [
    25,
    ['16:00', '18:00'],
    'Watercolour for beginners',
    LIBRARY,
    'Paint the cove in an afternoon. Materials are provided.',
    'gallery',
  ],
  [
    29,
    2,
    'Wattle Cove Festival',
    PLAZA,
    'A weekend of music, food and rides, with the lantern parade on the first night.',
    'concert',
  ],
  [
    34,
    ['09:30', '11:30'],
    'Heritage walk',
    'Meet at the signpost',
    'Two kilometres of sandstone cottages, boatsheds and scandal.',
  ],
];

export const SAMPLE_EVENTS: SampleEvent[] = [
  ...EVENT_ROWS.map(([dayOffset, duration, title, venue, description, scene]) => ({
    dayOffset,
    duration,
    title,
    venue,
    description,
    scene,
  })),
  {
    dayOffset: 48,
    duration: ['18:00', '21:00'],
    title: 'Volunteer awards night',
    venue: HALL,
    description: 'Details to come.',
    published: false,
  },
];
