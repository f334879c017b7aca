import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Button } from '@ui/shared/components/Button';
import { durationsMs, FLOATING_SHADOW, FontScaleLimit, PINNED_FONT_SCALE, spacing } from '@ui/shared/theme';

const fadeInAnimation = { animationName: { from: { opacity: 0 } }, animationDuration: durationsMs.control };

interface BackToTopButtonProps {
  scrollOffset: SharedValue<number>;
  /** The scroll offset beyond which the button shows. */
  threshold: number;
  onPress: () => void;
}

export function BackToTopButton({ scrollOffset, threshold, onPress }: BackToTopButtonProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useAnimatedReaction(
    () => scrollOffset.get() > threshold,
    (isPastThreshold, wasPastThreshold) => {
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(setIsVisible, isPastThreshold);
    },
  );
  if (!isVisible) return null;
  return (
    <Animated.View style={[styles.container, fadeInAnimation]}>
      <FontScaleLimit value={PINNED_FONT_SCALE}>
        <Button
          label={t('matches.backToTop')}
          icon="arrow-up"
          size="small"
          round
          style={styles.button}
          onPress={onPress}
        />
      </FontScaleLimit>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center', zIndex: 3 },
  button: { paddingHorizontal: spacing.xl, boxShadow: FLOATING_SHADOW },
});
