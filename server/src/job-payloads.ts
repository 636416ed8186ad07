export interface MessageContent {
  subject: string;
  paragraphs: string[];
  /** The screen that the message opens, such as `/reports/<id>`. */
  path: string;
  /** The text of the email's button. */
  linkLabel: string;
  /** For a subscription: the screen that ends it, and the API route that mail clients post to. */
  unsubscribe?: { pagePath: string; routePath: string };
}

/** The payload of each queued job. It holds only ids, since account deletion does not edit the queue's tables. */
export interface JobPayloads {
  send_email: { messageId: string };
  send_push: { messageId: string };
  send_team_email: { reportId: string };
  send_ground_alerts: { profileIds: string[]; groundIds: string[] };
  send_ground_email: { profileId: string; groundIds: string[] };
}

export type JobName = keyof JobPayloads;
