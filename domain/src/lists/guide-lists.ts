import type {
  Business,
  CommunityService,
  CouncilContact,
  Notice,
  Offer,
  VillageEvent,
} from '../records/guide';
import { createFieldRefusal } from '../rules/refusal';
import { createTextSchema, websiteSchema } from '../schemas/text';
import { idSchema, latitudeSchema, longitudeSchema } from '../schemas/values';
import { weeklyHoursSchema } from '../schemas/weekly-hours';
import {
  categoryField,
  createBooleanField,
  createDateField,
  createNullableField,
  createRequiredTextField,
  createTextField,
  createTimestampField,
  descriptionField,
  emailField,
  type ListDescription,
  nameField,
  phoneField,
  pictureField,
  titleField,
} from './field';

function checkTimeRange({ starts_at, ends_at }: VillageEvent | Notice) {
  return ends_at > starts_at ? null : createFieldRefusal('ends_at', 'The end must be after the start.');
}

export const businessList: ListDescription<Business> = {
  title: 'Businesses',
  singular: 'business',
  fields: {
    name: nameField,
    category: categoryField,
    description: descriptionField,
    photo_url: pictureField,
    address: createRequiredTextField('Address', 300),
    lat: createNullableField('Latitude', 'latitude', latitudeSchema),
    lng: createNullableField('Longitude', 'longitude', longitudeSchema),
    phone: phoneField,
    website: createNullableField('Website', 'website', websiteSchema),
    weekly_hours: createNullableField('Weekly hours', 'weeklyHours', weeklyHoursSchema),
    hours: {
      ...createTextField('Opening hours', 500, 'longText'),
      hint: 'Shown exactly as you type it, such as “By appointment”.',
    },
    active: createBooleanField('Active', true, 'Shown in the directory, once it has a pin.'),
  },
  getTitle: (business) => business.name,
  checkRecord: ({ lat, lng }) =>
    (lat === null) === (lng === null)
      ? null
      : createFieldRefusal('lat', 'Give both latitude and longitude, or neither.'),
};

export const serviceList: ListDescription<CommunityService> = {
  title: 'Services',
  singular: 'service',
  fields: {
    name: nameField,
    category: categoryField,
    description: descriptionField,
    eligibility: createNullableField('Eligibility', 'longText', createTextSchema(1000)),
    hours: createNullableField('Hours', 'longText', createTextSchema(500)),
    phone: phoneField,
    email: emailField,
  },
  getTitle: (service) => service.name,
};

export const eventList: ListDescription<VillageEvent> = {
  title: 'Events',
  singular: 'event',
  fields: {
    title: titleField,
    all_day: createBooleanField('All day', false),
    starts_at: createTimestampField('Starts'),
    ends_at: createTimestampField('Ends'),
    venue: createTextField('Venue', 300),
    description: descriptionField,
    image_url: pictureField,
    published: createBooleanField('Published', true, 'Shown until it ends.'),
  },
  getTitle: (event) => event.title,
  checkRecord: checkTimeRange,
};

export const offerList: ListDescription<Offer> = {
  title: 'Offers',
  singular: 'offer',
  fields: {
    business_id: { label: 'Business', kind: 'business', schema: idSchema },
    title: titleField,
    terms: createTextField('Terms', 1000, 'longText'),
    valid_from: createDateField('First day'),
    valid_to: createDateField('Last day'),
    published: createBooleanField('Published', true, 'Shown from its first day to its last.'),
  },
  getTitle: (offer) => offer.title,
  checkRecord: ({ valid_from, valid_to }) =>
    valid_to >= valid_from
      ? null
      : createFieldRefusal('valid_to', 'The last day cannot be before the first.'),
};

export const contactList: ListDescription<CouncilContact> = {
  title: 'Council contacts',
  singular: 'contact',
  fields: {
    label: nameField,
    phone: phoneField,
    email: emailField,
    hours: createNullableField('Hours', 'text', createTextSchema(200)),
    after_hours: createBooleanField('Emergency after-hours line', false, 'Also shown on the report form.'),
  },
  getTitle: (contact) => contact.label,
};

export const noticeList: ListDescription<Notice> = {
  title: 'Notices',
  singular: 'notice',
  fields: {
    title: titleField,
    body: createTextField('Details', 600, 'longText'),
    starts_at: createTimestampField('Show from'),
    ends_at: createTimestampField('Show until'),
    urgent: createBooleanField('Urgent', false, 'Shown in red, above other notices.'),
  },
  getTitle: (notice) => notice.title,
  checkRecord: checkTimeRange,
};
