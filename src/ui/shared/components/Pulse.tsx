import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const pulseKeyframes = { '50%': { opacity: 0.4 } };

interface PulseProps {
  periodMs: number;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades out and in continuously, except under Reduce Motion. */
export function Pulse({ periodMs, children, style }: PulseProps) {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: pulseKeyframes,
    animationDuration: periodMs,
    animationIterationCount: 'infinite',
  } as const;
  return <Animated.View style={[style, !isMotionReduced && animation]}>{children}</Animated.View>;
}
