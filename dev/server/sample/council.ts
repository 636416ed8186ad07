import type { GroundStatus } from '@fingerpost/domain/records/grounds';
import type { Position } from './geography';

const SERVICE_ROWS: [
  category: string,
  name: string,
  description: string,
  eligibility: string | null,
  hours: string,
][] = [
  [
    'Children and families',
    'Playgroup in the hall',
    'Craft, songs and morning tea. No need to book.',
    'Children under 5, with a carer',
    'Tuesday and Thursday, 9:30 to 11:30 am',
  ],
  [
    'Children and families',
    'Toy library',
    'Borrow up to four toys or games for three weeks.',
    'Library members',
    'Saturday, 9 am to noon',
  ],
  [
    'Children and families',
    'Immunisation clinic',
    'Free scheduled vaccinations. Bring your child’s health record.',
    'Children under 7',
    'First Wednesday of the month, 4 to 6 pm',
  ],
  [
    'Children and families',
    'The Loft youth centre',
    'Study space, a music room and youth workers to talk to.',
    'Ages 12 to 19',
    'Weekdays, 3 to 7 pm',
  ],
  [
    'Seniors and support',
    'Meals at home',
    'Hot or frozen meals, brought by a volunteer who stops for a chat.',
    'Residents over 65, or with a disability',
    'Weekdays, 11 am to 1 pm',
  ],
  [
    'Seniors and support',
    'Home maintenance',
    'Grab rails, smoke alarms and small repairs at a reduced cost.',
    'Pension card holders',
    'Weekdays, 8 am to 4 pm',
  ],
  [
    'Seniors and support',
    'Carers’ circle',
    'A relaxed group for people who look after someone.',
    null,
    'Monday, 10 am to noon',
  ],
  [
    'Transport',
    'Community bus',
    'Door-to-door trips to the shops, library and pool. It has a wheelchair lift.',
    'Residents who cannot use public transport',
    'Monday, Wednesday and Friday',
  ],
  [
    'Transport',
    'Resident parking permits',
    'Park without time limits in your own street.',
    'Up to two cars a household',
    'Weekdays, 8:30 am to 5 pm',
  ],
  [
    'Waste and environment',
    'Recycling drop-off',
    'Paint, batteries, gas bottles and e-waste, free of charge.',
    'Household amounts only',
    'Friday to Sunday, 8 am to 2 pm',
  ],
  [
    'Waste and environment',
    'Bushcare',
    'Weed and plant along the creek. Tools and training are provided.',
    null,
    'Second Sunday of the month, 9 am',
  ],
  [
    'Waste and environment',
    'Community garden',
    'Shared beds, private plots and a compost hub.',
    null,
    'Dawn to dusk',
  ],
  [
    'Learning',
    'Home library',
    'Books and audiobooks chosen for you and delivered each month.',
    'Residents who cannot visit the library',
    'Weekdays, 9 am to 5 pm',
  ],
  [
    'Learning',
    'English conversation',
    'Practise everyday English in a small, friendly group.',
    'Adults',
    'Wednesday, 6 to 7:30 pm',
  ],
  [
    'Learning',
    'Tech help',
    'One-to-one help with your phone, tablet or online forms.',
    null,
    'Friday, 10 am to 1 pm',
  ],
];

export const SAMPLE_SERVICES = SERVICE_ROWS.map(
  ([category, name, description, eligibility, hours], index) => ({
    category,
    name,
    description,
    eligibility,
    hours,
    phone: `02 5550 0${210 + index}`,
    email: 'community@wattlecove.example',
  }),
);

export const SAMPLE_CONTACTS = [
  {
    label: 'Customer service',
    phone: '02 5550 0100',
    email: 'council@wattlecove.example',
    hours: 'Weekdays, 8:30 am to 5 pm',
  },
  {
    label: 'Library',
    phone: '02 5550 0120',
    email: 'library@wattlecove.example',
    hours: 'Monday to Saturday, 9 am to 6 pm',
  },
  {
    label: 'Waste and cleanups',
    phone: '02 5550 0140',
    email: 'waste@wattlecove.example',
    hours: 'Weekdays, 7 am to 4 pm',
  },
  {
    label: 'After-hours emergencies',
    phone: '02 5550 0199',
    hours: 'Nights, weekends and public holidays',
    after_hours: true,
  },
];

export const SAMPLE_GROUNDS: { name: string; position: Position; status: GroundStatus; note?: string }[] = [
  {
    name: 'Wattle Oval',
    position: [-250, 470],
    status: 'closed',
    note: 'The outfield is waterlogged after overnight rain.',
  },
  {
    name: 'Creekside Fields',
    position: [-560, 450],
    status: 'closed',
    note: 'Standing water in both goal mouths.',
  },
  {
    name: 'Ferry Park',
    position: [130, -280],
    status: 'partial',
    note: 'Field 1 is open. Please keep off field 2.',
  },
  { name: 'Banksia Netball Courts', position: [330, 500], status: 'open' },
  { name: 'Quarry Reserve', position: [-470, -310], status: 'open' },
  { name: 'Grevillea Tennis Centre', position: [680, 220], status: 'open' },
  { name: 'Ridge Road Synthetic', position: [-10, 770], status: 'open', note: 'All-weather surface.' },
  { name: 'School Street Nets', position: [-530, 160], status: 'open' },
];

export const SAMPLE_CAR_PARKS: {
  name: string;
  external_id: string;
  position: Position;
  capacity: number;
  free_spaces: number;
  note: string;
}[] = [
  {
    name: 'Plaza car park',
    external_id: 'plaza',
    position: [130, -30],
    capacity: 200,
    free_spaces: 84,
    note: 'Enter from Market Lane. Three hours free.',
  },
  {
    name: 'Library car park',
    external_id: 'library',
    position: [-215, 180],
    capacity: 60,
    free_spaces: 12,
    note: 'Two hours free. Four accessible spaces.',
  },
  {
    name: 'Ferry wharf',
    external_id: 'wharf',
    position: [-90, -500],
    capacity: 90,
    free_spaces: 4,
    note: '$8 a day on weekdays.',
  },
  {
    name: 'Church Street',
    external_id: 'church',
    position: [300, 215],
    capacity: 120,
    free_spaces: 71,
    note: 'All day, free. Height limit 2.1 m.',
  },
];

export const SAMPLE_REPLY_TEMPLATES = [
  {
    title: 'Thanks, we will inspect',
    status: 'acknowledged',
    body: 'Thank you for letting us know. An officer will inspect this within two working days.',
  },
  {
    title: 'Crew booked',
    status: 'in_progress',
    body: 'A crew is booked. We will tell you when the work is done.',
  },
  {
    title: 'Fixed',
    status: 'resolved',
    body: 'This has been fixed. Thank you for helping to look after the village.',
  },
  {
    title: 'Private land',
    status: 'rejected',
    body: 'This is on private land, so the council cannot do the work. We have told the owner.',
  },
];
