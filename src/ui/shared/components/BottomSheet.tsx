import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomInset } from '../hooks/useBottomInset';
import {
  PINNED_FONT_SCALE,
  durationsMs,
  FontScaleLimit,
  MAX_FONT_SCALE,
  radii,
  spacing,
  useStyles,
  type Theme,
} from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SurfaceContext } from './SurfaceContext';

const DISMISS_DISTANCE = 80;

interface BottomSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the close button; `null` removes it. */
  trailing?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** False when the content brings its own list; the sheet then takes the full height. */
  scrollable?: boolean;
  /** Called for the close button, the scrim, a downward drag and Android's back button. Must hide the sheet. */
  onClose: () => void;
  children?: ReactNode;
}

/** The content is mounted only while the sheet is visible, so its state starts afresh each time. */
export function BottomSheet({ visible, ...props }: BottomSheetProps) {
  // A modal would stay above a screen that a notification tap opens.
  const isFocused = useIsFocused();
  return visible && isFocused && <OpenBottomSheet {...props} />;
}

function useSheetMotion(onClose: () => void) {
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(withTiming(1, { duration: durationsMs.sheetIn, easing: Easing.out(Easing.cubic) }));
  }, [openProgress]);

  const dismiss = () => {
    'worklet';
    openProgress.set(
      withTiming(0, { duration: durationsMs.sheetOut }, isFinished => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  };
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.md,
    onUpdate: event => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) dismiss();
      else dragOffset.set(withTiming(0, { duration: durationsMs.control }));
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));
  return { dismiss, dragGesture, scrimStyle, sheetStyle };
}

function OpenBottomSheet(props: Omit<BottomSheetProps, 'visible'>) {
  const { title, subtitle, leading, trailing, footer, scrollable = true, onClose, children } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { dismiss, dragGesture, scrimStyle, sheetStyle } = useSheetMotion(onClose);
  const closeButton = (
    <IconButton
      icon="close"
      label={t('components.close')}
      color="textSecondary"
      style={styles.close}
      onPress={dismiss}
    />
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView>
        <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
          <TouchTarget role="none" label={title} focusable={false} style={styles.fill} onPress={dismiss} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
        >
          <Animated.View
            onAccessibilityEscape={dismiss}
            style={[
              styles.sheet,
              !scrollable && styles.fill,
              { paddingBottom: Math.max(bottomInset, spacing.xl) },
              sheetStyle,
            ]}
          >
            <SurfaceContext value>
              {/* Resets the limit of the component that opened the sheet. */}
              <FontScaleLimit value={MAX_FONT_SCALE}>
                <GestureDetector gesture={dragGesture}>
                  <View>
                    <View style={styles.handle} />
                    <View style={styles.header}>
                      <FontScaleLimit value={PINNED_FONT_SCALE}>
                        {leading}
                        <View style={styles.fill}>
                          <AppText
                            variant={subtitle === undefined ? 'figure' : 'heading'}
                            role="heading"
                            numberOfLines={3}
                          >
                            {title}
                          </AppText>
                          {subtitle !== undefined && (
                            <AppText variant="label" weight="regular" color="textMuted">
                              {subtitle}
                            </AppText>
                          )}
                        </View>
                        {trailing === undefined ? closeButton : trailing}
                      </FontScaleLimit>
                    </View>
                  </View>
                </GestureDetector>
                {scrollable ? (
                  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    {children}
                  </ScrollView>
                ) : (
                  <View style={[styles.content, styles.fill]}>{children}</View>
                )}
                <FontScaleLimit value={PINNED_FONT_SCALE}>
                  {footer ? <View style={styles.footer}>{footer}</View> : null}
                </FontScaleLimit>
              </FontScaleLimit>
            </SurfaceContext>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 36,
      height: 5,
      alignSelf: 'center',
      marginTop: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    header: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.xl,
    },
    close: { marginRight: -spacing.lg },
    content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
    footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xl },
  });
