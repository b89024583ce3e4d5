import type { Size } from '@meguri/domain/imagePlan';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The size of the screen inside the system's bars, known before the first paint. */
export function useFrame(): Size {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}
