export interface PushPayload {
  /** The same for every retry of one notification. */
  notificationId: string;
  /** The devices on which the user is signed in now. */
  tokens: string[];
  title: string;
  body: string;
  /** The record that a tap opens. */
  target: { kind: string; id: string };
}

export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}
