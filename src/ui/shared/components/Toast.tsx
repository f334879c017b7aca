import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useErrorWithCountdown } from '../hooks/useErrorWithCountdown';
import { durationsMs, FLOATING_SHADOW, spacing, type Tone } from '../theme';
import { Banner } from './Banner';
import { TITLE_BAR_HEIGHT } from './TitleBar';

const DISPLAY_DURATION_MS = 4500;

/** An error is worded when it is rendered, so that a rate limit's countdown keeps running. */
type Toast = { message: string; tone: Tone } | { error: unknown };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

const hideToast = () => useToastStore.setState({ toast: null });

/** Replaces the current toast. A sheet covers toasts, so report a sheet's errors inside it. */
export function showToast(message: string, tone: Tone = 'primary') {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown) {
  useToastStore.setState({ toast: { error } });
}

function ToastBanner({ toast }: { toast: Toast }) {
  const isError = 'error' in toast;
  const errorMessage = useErrorWithCountdown(isError ? toast.error : null);
  const message = isError ? errorMessage : toast.message;

  // Announced once per toast, not on every tick of a countdown.
  const announceMessage = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(message));
  useEffect(() => announceMessage(), [toast]);

  return <Banner tone={isError ? 'danger' : toast.tone} message={message} style={styles.toast} />;
}

export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + TITLE_BAR_HEIGHT }]}>
      <Animated.View
        style={{ animationName: { from: { opacity: 0 } }, animationDuration: durationsMs.control }}
      >
        <ToastBanner toast={toast} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: { boxShadow: FLOATING_SHADOW },
});
