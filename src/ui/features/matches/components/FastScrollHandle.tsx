import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@ui/shared/components/AppText';
import { Icon } from '@ui/shared/components/Icon';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radii, spacing, useStyles, type Theme } from '@ui/shared/theme';

const HANDLE_HEIGHT = 56;
/** Clears the expanded title bar and the first group header. */
const TRACK_TOP = 90;
const SCROLL_THROTTLE_MS = 50;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface FastScrollHandleProps {
  scrollOffset: SharedValue<number>;
  viewportHeight: number;
  contentHeight: number;
  /** Names the part of the list at `fraction`, from 0 to 1. */
  getLabel: (fraction: number) => string;
  onScrollTo: (fraction: number) => void;
}

export function FastScrollHandle(props: FastScrollHandleProps) {
  const { scrollOffset, viewportHeight, contentHeight, getLabel, onScrollTo } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const maxOffset = contentHeight - viewportHeight;
  const trackLength = viewportHeight - TRACK_TOP - HANDLE_HEIGHT - spacing.md;

  // The handle follows the finger on the UI thread; the list and the label follow at the throttled rate.
  const dragFraction = useSharedValue<number | null>(null);
  const [labelFraction, setLabelFraction] = useState<number | null>(null);
  const followDrag = useMemo(
    () =>
      throttle((fraction: number) => {
        setLabelFraction(fraction);
        onScrollTo(fraction);
      }, SCROLL_THROTTLE_MS),
    [onScrollTo],
  );
  useEffect(() => followDrag.cancel, [followDrag]);
  const finishDrag = () => {
    followDrag.flush();
    setLabelFraction(null);
  };

  const getFraction = () => {
    'worklet';
    return dragFraction.get() ?? clamp(scrollOffset.get() / maxOffset, 0, 1);
  };
  const dragGesture = usePanGesture({
    minDistance: 2,
    onUpdate: event => {
      'worklet';
      const fraction = clamp(getFraction() + event.changeY / trackLength, 0, 1);
      dragFraction.set(fraction);
      scheduleOnRN(followDrag, fraction);
    },
    onDeactivate: () => {
      'worklet';
      scrollOffset.set(getFraction() * maxOffset);
      dragFraction.set(null);
      scheduleOnRN(finishDrag);
    },
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: (dragFraction.get() ?? clamp(scrollOffset.get() / maxOffset, 0, 1)) * trackLength },
    ],
  }));

  return (
    <Animated.View style={[styles.container, positionStyle]}>
      {labelFraction !== null && (
        <View style={styles.label}>
          <AppText variant="label" weight="bold" color="background">
            {getLabel(labelFraction)}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="slider"
          aria-label={t('matches.scrollHandle')}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            const distance = nativeEvent.actionName === 'increment' ? viewportHeight : -viewportHeight;
            onScrollTo(clamp((scrollOffset.get() + distance) / maxOffset, 0, 1));
          }}
          style={styles.target}
        >
          <View style={labelFraction === null ? styles.restingHandle : styles.draggedHandle}>
            {labelFraction !== null && <Icon name="unfold-more-horizontal" color="onPrimary" />}
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      top: TRACK_TOP,
      right: 0,
      zIndex: 3,
      flexDirection: 'row',
      alignItems: 'center',
    },
    label: {
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
      backgroundColor: colors.text,
      boxShadow: FLOATING_SHADOW,
    },
    target: {
      width: MIN_TOUCH_SIZE,
      height: HANDLE_HEIGHT,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    restingHandle: {
      width: 5,
      height: HANDLE_HEIGHT,
      marginRight: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    draggedHandle: {
      width: 32,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopLeftRadius: radii.sheet,
      borderBottomLeftRadius: radii.sheet,
      backgroundColor: colors.primary,
      boxShadow: FLOATING_SHADOW,
    },
  });
