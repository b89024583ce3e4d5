/** `undecided` lasts until the person has been asked once. */
export type PushPermission = 'granted' | 'denied' | 'undecided';

/** The device's side of push. The app decides when to ask, and where a tap leads. */
export interface Push {
  /** Never asks. */
  getPermission: () => Promise<PushPermission>;
  /** Shows the system's question, unless it has been answered. */
  requestPermission: () => Promise<PushPermission>;
  /** The address of this installation: the same one until it is deleted or replaced. */
  getToken: () => Promise<string>;
  /** Ends the token for good, or rejects. It needs no sign-in, and succeeds if there is none. */
  deleteToken: () => Promise<void>;
  /** Reports that the push service has replaced the token. Returns the way to stop listening. */
  onTokenChange: (listener: () => void) => () => void;
  /** Reports each tapped push once, also the one that started the app. Returns the way to stop. */
  onTap: (listener: (payload: string) => void) => () => void;
}
