import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { spacing } from '@ui/shared/theme';
import { CenterCircle } from './CenterCircle';
import { ExampleNotification } from './ExampleNotification';

const MIN_REGULAR_SCREEN_HEIGHT = 740;
const EMBLEM_TO_CIRCLE_RATIO = 0.58;

interface HeroProps {
  renderEmblem: (size: number) => ReactNode;
  title: string;
  titleVariant?: 'display' | 'title';
  message: ReactNode;
  /** Ignored on a short screen, where the controls need the room. */
  showsExample?: boolean;
}

export function Hero({ renderEmblem, title, titleVariant = 'title', message, showsExample }: HeroProps) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
  const diameter = isCompact ? 80 : 144;

  return (
    <View style={!isCompact && styles.regular}>
      <CenterCircle diameter={diameter}>
        {renderEmblem(Math.round(diameter * EMBLEM_TO_CIRCLE_RATIO))}
      </CenterCircle>
      <View style={styles.text}>
        <AppText variant={isCompact ? 'title' : titleVariant} align="center" role="heading">
          {title}
        </AppText>
        <AppText
          variant="subheading"
          weight="regular"
          color="textSecondary"
          align="center"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {showsExample && !isCompact && <ExampleNotification />}
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { gap: spacing.md, paddingTop: spacing.xxl },
  text: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  message: { maxWidth: 296, lineHeight: 22 },
});
