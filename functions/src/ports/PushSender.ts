export interface PushMessage {
  /** From the device's `Push.getToken`. */
  token: string;
  title: string;
  body: string;
  /** Handed unchanged to the device's `Push.onTap`. */
  payload: string;
  /** A push replaces the one with the same id on the device. At most 64 bytes. */
  collapseId: string;
}

/** The server's side of push. It does not retry: the server does, if `send` rejects. */
export interface PushSender {
  /** A token that is unknown, malformed or deleted is reported as dead, and holds up no other. */
  send: (messages: PushMessage[]) => Promise<{ deadTokens: string[] }>;
}
