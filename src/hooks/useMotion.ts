import { createContext, use, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const TRANSITION_MS = 200;

export const ReducedMotionContext = createContext(false);

/** The system's reduced-motion setting. `App` provides it as `ReducedMotionContext`. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

/**
 * A value that eases to 1 when `isActive` and to 0 otherwise, at once with reduced motion.
 * `onSettle` must be referentially stable.
 */
export function useTransitionProgress(
  isActive: boolean,
  onSettle?: (isActive: boolean) => void,
): Animated.Value {
  const isReduced = use(ReducedMotionContext);
  const [progress] = useState(() => new Animated.Value(Number(isActive)));
  const targetRef = useRef(isActive);
  useEffect(() => {
    if (targetRef.current === isActive) return;
    targetRef.current = isActive;
    Animated.timing(progress, {
      toValue: Number(isActive),
      duration: isReduced ? 0 : TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => finished && onSettle?.(isActive));
  }, [isActive, isReduced, onSettle, progress]);
  return progress;
}
