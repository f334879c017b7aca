import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { COMPACT_FONT_SCALE, radii, spacing, type Theme, useStyles } from '@ui/shared/theme';
import type { TabParamList } from './routes';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { regular: IconName; selected: IconName }> = {
  Matches: { regular: 'soccer', selected: 'soccer' },
  Summary: { regular: 'text-box-outline', selected: 'text-box' },
  Alerts: { regular: 'bell-outline', selected: 'bell' },
  Leagues: { regular: 'trophy-outline', selected: 'trophy' },
  Account: { regular: 'account-circle-outline', selected: 'account-circle' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);

  function selectTab({ key, name }: { key: string; name: string }) {
    // useScrollToTop listens for this event.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

function TabButton({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t(`app.tabs.${name}`);
  const color = isSelected ? 'primaryText' : 'textMuted';

  return (
    <TouchTarget role="tab" label={label} selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'regular']} size={22} color={color} />
      </View>
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm },
    indicator: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      // Android drops the corner radius of a background that is set after mounting unless the view clips.
      overflow: 'hidden',
    },
    selectedIndicator: { backgroundColor: colors.primaryTint },
  });
