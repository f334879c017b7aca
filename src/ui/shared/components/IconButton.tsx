import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorValue } from '../theme';
import { TouchTarget } from './TouchTarget';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorValue;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, size = 24, color = 'text', disabled, style, ...props }: IconButtonProps) {
  return (
    <TouchTarget role="button" disabled={disabled} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={disabled ? 'outline' : color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
