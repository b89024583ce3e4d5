import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { logFailure } from '../services/notices';

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced).catch(logFailure);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => changes.remove();
  }, []);
  return isReduced;
}
