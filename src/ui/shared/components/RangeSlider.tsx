import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useLayoutWidth } from '../hooks/useLayoutWidth';
import { MIN_TOUCH_SIZE, radii, useIsLargeText, useStyles, type Theme } from '../theme';
import { AppText } from './AppText';

const THUMB_SIZE = 24;
const TICK_WIDTH = 48;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type NumberRange = readonly [from: number, to: number];

interface RangeSliderProps {
  label: string;
  min: number;
  max: number;
  step?: number;
  value: NumberRange;
  onChange: (value: [from: number, to: number]) => void;
  /** Values that are labelled under the track. With large text, only `min` and `max` are. */
  ticks?: readonly number[];
  formatValue?: (value: number) => string;
}

export function RangeSlider(props: RangeSliderProps) {
  const { label, min, max, step = 1, value, onChange, ticks, formatValue = String } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const isLargeText = useIsLargeText();
  const { width, onLayout } = useLayoutWidth();
  const travel = Math.max(1, width - THUMB_SIZE);
  const clampValue = (candidate: number) => Math.min(max, Math.max(min, candidate));
  const toOffset = (position: number) =>
    THUMB_SIZE / 2 + ((clampValue(position) - min) / (max - min)) * travel;
  const toValue = (offset: number) =>
    clampValue(min + Math.round((((offset - THUMB_SIZE / 2) / travel) * (max - min)) / step) * step);
  const [from, to] = value;

  // The thumb that is not dragged is the anchor, so the thumbs can cross and the range stays ordered.
  const anchorValue = useRef(to);
  const moveThumb = (position: number, anchor: number) =>
    onChange([Math.min(position, anchor), Math.max(position, anchor)]);
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    onBegin: ({ x }) => {
      anchorValue.current = Math.abs(x - toOffset(from)) < Math.abs(x - toOffset(to)) ? to : from;
    },
    onUpdate: ({ x }) => moveThumb(toValue(x), anchorValue.current),
  });

  const renderThumb = (thumbLabel: string, position: number, anchor: number) => (
    <View
      accessible
      role="slider"
      aria-label={thumbLabel}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={position}
      aria-valuetext={formatValue(position)}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        moveThumb(clampValue(position + (nativeEvent.actionName === 'increment' ? step : -step)), anchor)
      }
      style={[styles.thumbTarget, { left: toOffset(position) - MIN_TOUCH_SIZE / 2 }]}
    >
      <View style={styles.thumb} />
    </View>
  );

  return (
    <View>
      <GestureDetector gesture={dragGesture}>
        <View onLayout={onLayout} style={styles.slider}>
          <View style={styles.track} />
          <View
            style={[styles.fill, { left: toOffset(from), width: Math.max(0, toOffset(to) - toOffset(from)) }]}
          />
          {renderThumb(t('components.rangeStart', { label }), from, to)}
          {renderThumb(t('components.rangeEnd', { label }), to, from)}
        </View>
      </GestureDetector>
      {ticks && (
        <View aria-hidden style={isLargeText ? styles.endTicks : styles.ticks}>
          {(isLargeText ? [min, max] : ticks).map(tick => (
            <AppText
              key={tick}
              variant="micro"
              weight="medium"
              color="textMuted"
              align="center"
              style={!isLargeText && [styles.tick, { left: toOffset(tick) - TICK_WIDTH / 2 }]}
            >
              {formatValue(tick)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    slider: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
    track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
    fill: { position: 'absolute', height: 6, backgroundColor: colors.primary },
    thumbTarget: {
      position: 'absolute',
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: colors.white,
    },
    ticks: { height: 14, marginTop: -4 },
    endTicks: { flexDirection: 'row', justifyContent: 'space-between' },
    tick: { position: 'absolute', width: TICK_WIDTH },
  });
