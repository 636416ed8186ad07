export interface MessageContent {
  subject: string;
  paragraphs: string[];
  /** The screen that the message opens, such as `/reports/<id>`. */
  path: string;
  /** The text of the email's button. */
  linkLabel: string;
}

/** The payload of each queued job. A payload names a resident by id only, never by address. */
export interface JobPayloads {
  send_email: MessageContent & { profileId: string };
  send_team_email: MessageContent & { mailbox: string };
  send_push: { profileId: string; title: string; body: string; path: string };
}

export type JobName = keyof JobPayloads;
