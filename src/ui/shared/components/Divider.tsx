import { View } from 'react-native';
import { spacing, useTheme } from '../theme';

/** `inset` indents both ends by the card padding, for use between the rows of an unpadded card. */
export function Divider({ inset }: { inset?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={{ height: 1, backgroundColor: colors.border, marginHorizontal: inset ? spacing.xl : 0 }} />
  );
}
