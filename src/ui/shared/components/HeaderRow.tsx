import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, useIsLargeText } from '../theme';
import { TrailingContent } from './TrailingContent';

interface HeaderRowProps {
  children: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A title and its trailing content, which moves to a second line when large text leaves it no room. */
export function HeaderRow({ children, trailing, style }: HeaderRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrapped, style]}>
      {children}
      <TrailingContent>{trailing}</TrailingContent>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  wrapped: { flexWrap: 'wrap', alignContent: 'center' },
});
