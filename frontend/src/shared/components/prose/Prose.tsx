import { visibleText } from '@meguri/domain/text/tokens';
import { Text } from '../Text';

/** A passage in Meguri's notation, up to one chunk long, set horizontally in the app's colours. */
export function Prose({ source }: { source: string }) {
  return <Text>{visibleText(source)}</Text>;
}
