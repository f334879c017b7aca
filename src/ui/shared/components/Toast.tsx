import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { durationsMs, FLOATING_SHADOW, spacing, type Tone } from '../theme';
import { Banner } from './Banner';
import { TITLE_BAR_HEIGHT } from './TitleBar';

const DISPLAY_DURATION_MS = 4500;

const useToastStore = create<{ toast: { message: string; tone: Tone } | null }>(() => ({ toast: null }));

const hideToast = () => useToastStore.setState({ toast: null });

/** Replaces the current toast. A sheet covers toasts, so report a sheet's errors inside it. */
export function showToast(message: string, tone: Tone = 'primary') {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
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
        <Banner tone={toast.tone} message={toast.message} style={styles.toast} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: { boxShadow: FLOATING_SHADOW },
});
