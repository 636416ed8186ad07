import type { ParkingReading } from '@fingerpost/domain/records/parking';
import { GatewayError } from '../gateway-error';
import { findDescendants, getAttribute, getChildren, getText, parseXml, type XmlElement } from '../xml';
import { FEED_SYSTEM_NAME, type FeedRecord, toReadings } from './feed-records';

/** The element names of the two status publications in DATEX II version 2. */
const PUBLICATION_FORMS = [
  {
    publication: 'parkingStatusPublication',
    record: 'parkingRecordStatus',
    reference: 'parkingRecordReference',
    // A path, because each level or group of spaces has a nested count of the same name.
    countPath: ['parkingOccupancy', 'parkingNumberOfVacantSpaces'],
    time: 'parkingStatusOriginTime',
    status: 'parkingSiteOpeningStatus',
  },
  {
    publication: 'parkingFacilityTableStatusPublication',
    record: 'parkingFacilityStatus',
    reference: 'parkingFacilityReference',
    countPath: ['totalNumberOfVacantParkingSpaces'],
    time: 'parkingFacilityStatusTime',
    status: 'parkingFacilityStatus',
  },
];

// Also matches `closedAbnormal`.
const CLOSED_STATUS = /closed/i;

function readRecord(element: XmlElement, form: (typeof PUBLICATION_FORMS)[number]): FeedRecord {
  const countText = getText(
    form.countPath.reduce<XmlElement | undefined>((parent, name) => getChildren(parent, name)[0], element),
  );
  return {
    external_id: getAttribute(getChildren(element, form.reference)[0], 'id'),
    free_spaces: countText === '' ? null : Number(countText),
    reported_at: getText(getChildren(element, form.time)[0]),
    closed: getChildren(element, form.status).some((status) => CLOSED_STATUS.test(getText(status))),
  };
}

export function parseDatexFeed(body: Buffer): ParkingReading[] {
  const document = parseXml(body, FEED_SYSTEM_NAME);
  const records = PUBLICATION_FORMS.flatMap((form) =>
    findDescendants(document, form.record).map((element) => readRecord(element, form)),
  );
  const isStatusPublication =
    records.length > 0 ||
    PUBLICATION_FORMS.some((form) => findDescendants(document, form.publication).length > 0);
  if (!isStatusPublication) {
    throw new GatewayError(`${FEED_SYSTEM_NAME} sent a reply that is not DATEX II parking status.`);
  }
  return toReadings(records);
}
