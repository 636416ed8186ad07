export interface ReceivedPush {
  title: string;
  body: string;
  /** The screen that the push opens, such as `/reports/<id>`. */
  path: string | null;
  /** True when the user tapped the notification; false when it arrived in the foreground. */
  wasOpened: boolean;
}

export interface PushGateway {
  /** Requests permission and returns the device's token, or null when refused or unsupported. */
  register(): Promise<string | null>;
  /** Returns the current token without prompting, or null when notifications are not allowed. */
  getToken(): Promise<string | null>;
  /** Returns the function that unsubscribes. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
}
