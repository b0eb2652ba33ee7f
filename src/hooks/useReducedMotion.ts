import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {logError} from '../services/logger';

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      isEnabled => isEnabled && setIsReduced(true),
      error => logError('Cannot read the reduce-motion setting', error),
    );
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
