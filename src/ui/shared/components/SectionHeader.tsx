import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  trailing?: ReactNode;
  variant?: 'heading' | 'overline';
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, count, trailing, variant = 'heading', style }: SectionHeaderProps) {
  return (
    <HeaderRow trailing={trailing} style={[styles.row, style]}>
      <View style={styles.titleGroup}>
        <AppText
          variant={variant}
          color={variant === 'overline' ? 'textMuted' : 'text'}
          role="heading"
          style={styles.title}
        >
          {title}
        </AppText>
        {count !== undefined && (
          <AppText variant="subheading" color="textMuted">
            {count}
          </AppText>
        )}
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs },
  titleGroup: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexShrink: 1,
  },
  title: { flexShrink: 1 },
});
