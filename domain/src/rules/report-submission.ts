import { LIMITS } from '../limits';
import type { Coordinates } from '../records/common';
import type { CouncilContact } from '../records/guide';
import { getDistanceMeters, sortByDistance } from './geography';
import type { Refusal } from './refusal';

export const NEARBY_RADIUS_METERS = 75;
const MAX_NEARBY_REPORTS = 5;

export const DAILY_LIMIT_MESSAGE = `You can send ${LIMITS.reportsPerResidentPerDay} reports a day. Please try again tomorrow, or phone the council.`;

/** Returns the nearest `reports` within `NEARBY_RADIUS_METERS` of `pin`, nearest first. */
export function selectNearbyReports<Report extends Coordinates>(
  reports: Report[],
  pin: Coordinates,
): Report[] {
  return sortByDistance(reports, pin)
    .slice(0, MAX_NEARBY_REPORTS)
    .filter((report) => getDistanceMeters(pin, report) <= NEARBY_RADIUS_METERS);
}

export function buildBoundaryRefusal(councilName: string, contacts: CouncilContact[]): Refusal {
  const contact = contacts.find(({ after_hours, phone }) => !after_hours && phone) ?? contacts[0];
  const channels = [contact?.phone, contact?.email].filter(Boolean).join(', ');
  const contactText = contact && channels ? `: ${contact.label} (${channels})` : '';
  return {
    kind: 'invalid',
    code: 'outside_boundary',
    field: 'lat',
    message: `That spot is outside the village. Move the pin, or contact ${councilName}${contactText}.`,
  };
}
