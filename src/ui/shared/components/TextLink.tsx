import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorValue } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorValue;
  underlined?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, color = 'primaryText', underlined, disabled, ...props }: TextLinkProps) {
  return (
    <TouchTarget role="button" label={label} disabled={disabled} {...props}>
      <AppText
        variant="label"
        align="center"
        color={disabled ? 'textMuted' : color}
        style={underlined && styles.underlined}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({ underlined: { textDecorationLine: 'underline' } });
