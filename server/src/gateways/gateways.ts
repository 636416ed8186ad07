import type { Settings } from '../settings';
import type { CatalogueGateway } from './catalogue';
import { createSmtpGateway, type MailGateway } from './mail';
import type { ParkingFeedGateway } from './parking-feed';
import type { PushGateway } from './push';

/** A null gateway is one that the council has not configured. */
export interface Gateways {
  mail: MailGateway;
  push: PushGateway | null;
  catalogue: CatalogueGateway | null;
  parkingFeed: ParkingFeedGateway | null;
}

export function createGateways(settings: Settings): Gateways {
  return {
    mail: createSmtpGateway(settings.SMTP_URL, settings.MAIL_FROM),
    push: null,
    catalogue: null,
    parkingFeed: null,
  };
}
