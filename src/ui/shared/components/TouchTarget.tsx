import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  role: Role;
  label: string;
  selected?: boolean;
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, is at least 44 pt square and dims when pressed. */
export function TouchTarget({ label, selected, checked, style, ...props }: TouchTargetProps) {
  return (
    <Pressable
      aria-label={label}
      aria-selected={selected}
      aria-checked={checked}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
