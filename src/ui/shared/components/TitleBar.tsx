import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, FontScaleLimit, spacing } from '../theme';
import { AppText } from './AppText';
import { TrailingContent } from './TrailingContent';

export const TITLE_BAR_HEIGHT = 48;

interface TitleBarProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab. */
export function TitleBar({ title, leading, trailing }: TitleBarProps) {
  return (
    <View style={styles.bar}>
      {leading}
      <AppText variant="title" role="heading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
        {title}
      </AppText>
      <FontScaleLimit value={COMPACT_FONT_SCALE}>
        <TrailingContent>{trailing}</TrailingContent>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
  },
  title: { flexGrow: 1 },
});
