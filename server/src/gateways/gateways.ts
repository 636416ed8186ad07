import type { Settings } from '../settings';
import { type CatalogueGateway, createSruGateway } from './catalogue';
import { createSmtpGateway, type MailGateway } from './mail';
import { createParkingFeedGateway, type ParkingFeedGateway } from './parking-feed';
import type { PushGateway } from './push';
import { createPushRelayGateway } from './push-relay';

/** A null gateway is one that the council has not configured. */
export interface Gateways {
  mail: MailGateway;
  push: PushGateway | null;
  catalogue: CatalogueGateway | null;
  parkingFeed: ParkingFeedGateway | null;
}

export function createGateways(settings: Settings): Gateways {
  const { CATALOGUE_SRU_URL: sruUrl, CATALOGUE_ITEM_URL: itemUrl, CATALOGUE_INDEX: index } = settings;
  const { PARKING_FEED_URL: feedUrl, PARKING_FEED_FORMAT: feedFormat, PUSH_RELAY_URL: relayUrl } = settings;
  return {
    mail: createSmtpGateway(settings.SMTP_URL, settings.MAIL_FROM),
    push: relayUrl ? createPushRelayGateway(relayUrl, settings.APP_IDENTIFIER) : null,
    catalogue: sruUrl && itemUrl ? createSruGateway({ url: sruUrl, itemUrl, index }) : null,
    parkingFeed: feedUrl && feedFormat ? createParkingFeedGateway(feedUrl, feedFormat) : null,
  };
}
