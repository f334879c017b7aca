import { useReducedMotion, type CSSTransitionProperties } from 'react-native-reanimated';
import { durationsMs } from '../theme';

/** Returns the style that animates changes of `transitionProperty`, instantly under Reduce Motion. */
export function useTransitionStyle(
  transitionProperty: CSSTransitionProperties['transitionProperty'],
  durationMs: number = durationsMs.control,
): CSSTransitionProperties {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty,
    transitionDuration: isMotionReduced ? 0 : durationMs,
    transitionTimingFunction: 'ease-out',
  };
}
