import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../theme';
import { AppText } from './AppText';

/** The end of a header row: a string becomes a muted caption, and an element is rendered as it is. */
export function TrailingContent({ children }: { children: ReactNode }) {
  const isLargeText = useIsLargeText();
  if (typeof children !== 'string') return children;
  return (
    <AppText
      variant="caption"
      color="textMuted"
      align={isLargeText ? 'left' : 'right'}
      style={styles.caption}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ caption: { flexShrink: 1 } });
