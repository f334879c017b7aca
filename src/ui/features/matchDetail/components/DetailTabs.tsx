import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { MatchTab } from '@ui/app/navigation/routes';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { useTransitionStyle } from '@ui/shared/hooks/useTransitionStyle';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing, useTheme } from '@ui/shared/theme';
import { MATCH_TABS } from '../hooks/useMatchScreen';

export const DETAIL_TABS_HEIGHT = MIN_TOUCH_SIZE;

export function DetailTabs({
  selectedTab,
  onSelect,
}: {
  selectedTab: MatchTab;
  onSelect: (tab: MatchTab) => void;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const transitionStyle = useTransitionStyle('opacity');
  return (
    <View role="tablist" style={styles.tabs}>
      {MATCH_TABS.map(tab => {
        const label = t(`matchDetail.tabs.${tab}`);
        const isSelected = tab === selectedTab;
        const indicatorStyle = { backgroundColor: colors.primaryText, opacity: isSelected ? 1 : 0 };
        return (
          <TouchTarget
            key={tab}
            role="tab"
            label={label}
            selected={isSelected}
            style={styles.tab}
            onPress={() => onSelect(tab)}
          >
            <View style={styles.labelBox}>
              <AppText
                weight="semibold"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
              <Animated.View style={[styles.indicator, indicatorStyle, transitionStyle]} />
            </View>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { height: DETAIL_TABS_HEIGHT, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, alignItems: 'center' },
  labelBox: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
