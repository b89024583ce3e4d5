import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { i18n } from '../i18n';
import { reasonOf } from '../transforms/failure';

const NOTICE_MS = 3_000;
const FAILURE_MS = 6_000;

export function showNotice(message: string, type: 'success' | 'danger' = 'success'): void {
  showMessage({ message, type, duration: type === 'danger' ? FAILURE_MS : NOTICE_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure(error: unknown): void {
  logFailure(error);
  showNotice(i18n.t(`failures.${reasonOf(error)}`), 'danger');
}

/** For background work that nobody waits on. Failures that the app expects are not worth a log. */
export function logFailure(error: unknown): void {
  if (reasonOf(error) === 'unknown') {
    console.error(error);
  }
}
