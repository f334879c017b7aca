import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { durationsMs, radii, useColor, type ColorValue } from '../theme';

const growAnimation = {
  animationName: { from: { width: '0%' } },
  animationDuration: durationsMs.bar,
} as const;

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  /** The accessible name. Omit it when text beside the bar gives the value. */
  label?: string;
  color?: ColorValue;
  trackColor?: ColorValue;
  height?: number;
  /** Fills from the right. */
  reversed?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar(props: ProgressBarProps) {
  const {
    progress,
    label,
    color = 'primary',
    trackColor = 'surfaceRaised',
    height = 6,
    reversed,
    style,
  } = props;
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const isMotionReduced = useReducedMotion();
  const transitionStyle = useTransitionStyle('width', durationsMs.bar);
  const trackStyle = { height, backgroundColor: useColor(trackColor) };
  const fillStyle = { width: `${percent}%`, backgroundColor: useColor(color) } as const;
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, trackStyle, reversed && styles.reversed, style]}
    >
      <Animated.View style={[styles.fill, fillStyle, transitionStyle, !isMotionReduced && growAnimation]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, overflow: 'hidden' },
  reversed: { justifyContent: 'flex-end' },
  fill: { borderRadius: radii.pill },
});
