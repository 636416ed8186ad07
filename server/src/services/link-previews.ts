import { formatEventTimes, getEventDates } from '@fingerpost/domain/rules/event-schedule';
import { formatDate } from '@fingerpost/domain/time/format';
import type { Settings } from '../settings';
import type { PublicCache } from './public-cache';

export interface LinkPreview {
  title: string;
  description: string;
  imagePath?: string | null;
}

export function getDefaultPreview({ VILLAGE_NAME, COUNCIL_NAME }: Settings): LinkPreview {
  return {
    title: VILLAGE_NAME,
    description: `Businesses, events, live parking and services, from ${COUNCIL_NAME}.`,
  };
}

/** Reads only the public lists, so a hidden record never appears in a preview. */
export async function findLinkPreview(
  settings: Settings,
  publicCache: PublicCache,
  path: string,
): Promise<LinkPreview | undefined> {
  const [, section, id] = path.split('/');

  if (section === 'directory' && id) {
    const business = (await publicCache.getList('businesses')).value.find((record) => record.id === id);
    if (!business) return undefined;
    const description = `${business.category} at ${business.address}. ${business.description}`;
    return { title: business.name, description, imagePath: business.photo_url };
  }

  if (section === 'events' && id) {
    const event = (await publicCache.getList('events')).value.find((record) => record.id === id);
    if (!event) return undefined;
    const { firstDate, lastDate } = getEventDates(event, settings.VILLAGE_TIME_ZONE);
    const facts = [
      firstDate === lastDate && formatDate(firstDate),
      formatEventTimes(event, settings.VILLAGE_TIME_ZONE),
      event.venue,
    ];
    const description = `${facts.filter(Boolean).join(' · ')}. ${event.description}`;
    return { title: event.title, description, imagePath: event.image_url };
  }

  // Messaging apps keep a preview for days, so this one states no status.
  if (section === 'grounds') {
    return {
      title: `${settings.VILLAGE_NAME} sports grounds`,
      description: 'See which grounds are open or closed right now.',
    };
  }
  return undefined;
}
