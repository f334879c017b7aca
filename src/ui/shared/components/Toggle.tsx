import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { radii, useTheme } from '../theme';
import { TouchTarget } from './TouchTarget';

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle(['backgroundColor', 'transform']);
  const trackStyle = {
    backgroundColor: value ? colors.primary : colors.outline,
    opacity: disabled ? 0.5 : 1,
  };
  const thumbStyle = {
    backgroundColor: colors.white,
    transform: [{ translateX: value ? TRACK_WIDTH - TRACK_HEIGHT : 0 }],
  };
  return (
    <TouchTarget
      role="switch"
      label={label}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Animated.View style={[styles.track, trackStyle, transitionStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle, transitionStyle]} />
      </Animated.View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, height: TRACK_HEIGHT, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
});
