import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DENSE_FONT_SCALE } from '../theme';
import { AppText } from './AppText';

/** The end of a header row: a string becomes a muted caption, and an element is rendered as it is. */
export function TrailingContent({ children }: { children: ReactNode }) {
  if (typeof children !== 'string') return children;
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align="right"
      maxFontSizeMultiplier={DENSE_FONT_SCALE}
      style={styles.caption}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
