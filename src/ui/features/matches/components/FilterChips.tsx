import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { countActiveFilters, type MatchFilters } from '@domain/matchFilters';
import { AppText } from '@ui/shared/components/AppText';
import { Chip } from '@ui/shared/components/Chip';
import { Dot } from '@ui/shared/components/Dot';
import { Icon } from '@ui/shared/components/Icon';
import { spacing } from '@ui/shared/theme';
import type { FilterScope } from './FilterSheet';

interface FilterChipsProps {
  filters: MatchFilters;
  liveCount: number;
  onChange: (filters: MatchFilters) => void;
  onOpenSheet: (scope: FilterScope) => void;
}

export function FilterChips({ filters, liveCount, onChange, onOpenSheet }: FilterChipsProps) {
  const { t } = useTranslation();
  const activeCount = countActiveFilters(filters);
  const isLiveOnly = filters.group === 'live';
  const { market, followedOnly } = filters;
  const activeCountBadge = (
    <>
      <Icon name="tune-variant" size={18} color="primaryText" />
      <AppText variant="label" color="primaryText">
        {activeCount}
      </AppText>
    </>
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {activeCount > 0 ? (
        <Chip
          label={t('matches.filters.activeCount', { count: activeCount })}
          leading={activeCountBadge}
          iconOnly
          selected
          onPress={() => onOpenSheet('all')}
        />
      ) : (
        <Chip
          label={t('matches.filters.title')}
          icon="tune-variant"
          iconOnly
          onPress={() => onOpenSheet('all')}
        />
      )}
      <Chip
        label={liveCount > 0 ? t('matches.liveCount', { count: liveCount }) : t('matches.groups.live')}
        leading={<Dot />}
        selected={isLiveOnly}
        style={styles.chip}
        onPress={() => onChange({ ...filters, group: isLiveOnly ? 'all' : 'live' })}
      />
      <Chip
        label={t('matches.filters.followed')}
        icon={followedOnly ? 'star' : 'star-outline'}
        selected={followedOnly}
        style={styles.chip}
        onPress={() => onChange({ ...filters, followedOnly: !followedOnly })}
      />
      <Chip
        label={
          market === 'any' ? t('matches.filters.market') : t(`matches.filters.marketOptions.${market}.label`)
        }
        trailingIcon="chevron-down"
        selected={market !== 'any'}
        style={styles.chip}
        onPress={() => onOpenSheet('predictions')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  chip: { flexGrow: 1 },
});
