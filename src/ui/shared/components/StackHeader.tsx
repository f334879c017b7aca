import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { TITLE_BAR_HEIGHT } from './TitleBar';

interface StackHeaderProps {
  /** A string, or an element that replaces the centred title. */
  title: ReactNode;
  leading?: 'back' | 'close';
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, leading = 'back', trailing }: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={leading === 'back' ? 'chevron-left' : 'close'}
        size={leading === 'back' ? 28 : 24}
        label={t(`components.${leading}`)}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TITLE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', justifyContent: 'flex-end' },
});
