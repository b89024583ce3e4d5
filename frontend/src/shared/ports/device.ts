import type { Locale } from '@meguri/domain/user';
import type { ComponentType } from 'react';

export interface ShareSheet {
  open: (text: string) => Promise<void>;
}

export interface DatePickerProps {
  isOpen: boolean;
  date: Date;
  minimumDate: Date;
  locale: Locale;
  labels: { title: string; confirm: string; cancel: string };
  /** Only the date's local calendar day matters. */
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
export type DatePicker = ComponentType<DatePickerProps>;

export type SocialProvider = 'google' | 'apple';

/** Ends the provider's grant to the app. It needs the Firebase account, so it precedes deletion. */
export type RevokeGrant = (firebase: { apiKey: string; idToken: string }) => Promise<void>;

export interface SocialToken {
  idToken: string;
  rawNonce?: string;
  /** Given where the provider demands it, as Apple does. It works for a few minutes. */
  revokeGrant?: RevokeGrant;
}

export interface SocialSignIn {
  providers: SocialProvider[];
  /** Null if the person cancels. */
  getToken: (provider: SocialProvider) => Promise<SocialToken | null>;
}

export interface ScreenGuard {
  /** While on, capture is blocked where the system allows it, and the app switcher sees a cover. */
  setEnabled: (isEnabled: boolean) => void;
  /** Reports screenshots that could not be blocked. Returns the way to stop listening. */
  onScreenshot: (listener: () => void) => () => void;
}
