import { Linking } from 'react-native';
import { showFailure } from './notices';

export function openUrl(url: string): void {
  Linking.openURL(url).catch(showFailure);
}
