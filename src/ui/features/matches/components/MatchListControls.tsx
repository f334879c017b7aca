import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { CalendarSheet } from '@ui/shared/components/CalendarSheet';
import { IconButton } from '@ui/shared/components/IconButton';
import { Logo } from '@ui/shared/components/Logo';
import { StaleDataBanner } from '@ui/shared/components/QueryContent';
import { SearchField } from '@ui/shared/components/SearchField';
import { TextLink } from '@ui/shared/components/TextLink';
import { TITLE_BAR_HEIGHT, TitleBar } from '@ui/shared/components/TitleBar';
import {
  COMPACT_FONT_SCALE,
  FontScaleLimit,
  PINNED_FONT_SCALE,
  spacing,
  useStyles,
  type Theme,
} from '@ui/shared/theme';
import type { MatchesScreenState } from '../hooks/useMatchesScreen';
import { DateChips } from './DateChips';
import { FilterChips } from './FilterChips';
import { FilterSheet, type FilterScope } from './FilterSheet';

interface MatchListControlsProps {
  screen: MatchesScreenState;
  scrollOffset: SharedValue<number>;
}

/** Overlaps the top of the list by the title bar's height, and slides up by that much as the list scrolls. */
export function MatchListControls({ screen, scrollOffset }: MatchListControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [openSheet, setOpenSheet] = useState<'calendar' | FilterScope | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.get(), 0, TITLE_BAR_HEIGHT) }],
  }));

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="magnify"
        color="textSecondary"
        label={t('matches.openSearch')}
        onPress={() => screen.setSearchText('')}
      />
      <IconButton
        icon="calendar-month-outline"
        color="textSecondary"
        label={t('matches.openCalendar')}
        onPress={() => setOpenSheet('calendar')}
      />
    </View>
  );
  return (
    <Animated.View style={[styles.header, slideStyle]}>
      {screen.searchText === null ? (
        <TitleBar title={t('matches.title')} leading={<Logo />} trailing={actions} />
      ) : (
        <View style={styles.searchBar}>
          <FontScaleLimit value={COMPACT_FONT_SCALE}>
            <SearchField
              autoFocus
              label={t('matches.openSearch')}
              value={screen.searchText}
              onChangeText={screen.setSearchText}
              style={styles.searchField}
            />
            <TextLink label={t('components.cancel')} onPress={() => screen.setSearchText(null)} />
          </FontScaleLimit>
        </View>
      )}
      <FontScaleLimit value={PINNED_FONT_SCALE}>
        <View style={styles.controls}>
          <StaleDataBanner query={screen.matchesQuery} style={styles.banner} />
          <DateChips today={screen.today} selectedDay={screen.day} onSelect={screen.selectDay} />
          <FilterChips
            filters={screen.filters}
            liveCount={screen.liveCount}
            onChange={screen.saveFilters}
            onOpenSheet={setOpenSheet}
          />
        </View>
      </FontScaleLimit>
      <CalendarSheet
        visible={openSheet === 'calendar'}
        title={t('matches.openCalendar')}
        value={screen.day}
        onChange={screen.selectDay}
        onClose={closeSheet}
      />
      {(openSheet === 'all' || openSheet === 'predictions') && (
        <FilterSheet
          scope={openSheet}
          matches={screen.searchResults}
          followedLeagueIds={screen.followedLeagueIds}
          initialFilters={screen.filters}
          onApply={screen.saveFilters}
          onClose={closeSheet}
        />
      )}
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: { zIndex: 1, marginBottom: -TITLE_BAR_HEIGHT, backgroundColor: colors.background },
    actions: { flexDirection: 'row', marginRight: -spacing.md },
    searchBar: {
      minHeight: TITLE_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
    },
    searchField: { flex: 1 },
    controls: { paddingTop: spacing.xs },
    banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  });
