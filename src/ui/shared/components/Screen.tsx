import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { PINNED_FONT_SCALE, FontScaleLimit, spacing, useStyles, type Theme } from '../theme';
import { SurfaceContext } from './SurfaceContext';

interface ScreenProps {
  children: ReactNode;
  /** A TitleBar or a StackHeader. It stays in place while the content scrolls. */
  header?: ReactNode;
  /** Pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the content brings its own list. Such content gets no padding. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
}

export function Screen({ children, header, footer, scrollable = true, scrollRef, onRefresh }: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {scrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
          <FontScaleLimit value={PINNED_FONT_SCALE}>
            <SurfaceContext value>{footer}</SurfaceContext>
          </FontScaleLimit>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
    footer: {
      gap: spacing.md,
      padding: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
