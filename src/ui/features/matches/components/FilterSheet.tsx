import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match } from '@data/api/generated/types.gen';
import {
  DEFAULT_FILTERS,
  filterMatches,
  MARKET_FILTERS,
  MATCH_GROUPS,
  OUTCOMES,
  type MatchFilters,
} from '@domain/matchFilters';
import { AppText } from '@ui/shared/components/AppText';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { RadioRow } from '@ui/shared/components/RadioRow';
import { RangeSlider } from '@ui/shared/components/RangeSlider';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { TextLink } from '@ui/shared/components/TextLink';
import { Toggle } from '@ui/shared/components/Toggle';
import { spacing } from '@ui/shared/theme';
import { LeagueChips } from './LeagueChips';

const PERCENT_STEP = 5;
const PERCENT_TICKS = [0, 25, 50, 75, 100];

export type FilterScope = 'all' | 'predictions';

interface FilterSheetProps {
  scope: FilterScope;
  matches: readonly Match[];
  followedLeagueIds: readonly string[];
  initialFilters: MatchFilters;
  onApply: (filters: MatchFilters) => void;
  onClose: () => void;
}

/** Edits a draft, which takes effect only when it is applied. */
export function FilterSheet({
  scope,
  matches,
  followedLeagueIds,
  initialFilters,
  onApply,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialFilters);
  const updateDraft = (changes: Partial<MatchFilters>) => setDraft({ ...draft, ...changes });
  const matchCount = filterMatches(matches, draft, followedLeagueIds).length;
  const applyDraft = () => {
    onApply(draft);
    onClose();
  };
  const sectionProps = { matches, followedLeagueIds, draft, updateDraft };

  return (
    <BottomSheet
      visible
      title={t('matches.filters.title')}
      trailing={<TextLink label={t('matches.filters.reset')} onPress={() => setDraft(DEFAULT_FILTERS)} />}
      footer={<Button label={t('matches.filters.apply', { count: matchCount })} onPress={applyDraft} />}
      onClose={onClose}
    >
      {scope === 'all' && <GeneralFilters {...sectionProps} />}
      <PredictionFilters {...sectionProps} />
    </BottomSheet>
  );
}

interface SectionProps extends Pick<FilterSheetProps, 'matches' | 'followedLeagueIds'> {
  draft: MatchFilters;
  updateDraft: (changes: Partial<MatchFilters>) => void;
}

function GeneralFilters({ matches, followedLeagueIds, draft, updateDraft }: SectionProps) {
  const { t } = useTranslation();
  return (
    <>
      <FilterSection title={t('matches.filters.league')}>
        <LeagueChips
          matches={matches}
          followedLeagueIds={followedLeagueIds}
          selectedIds={draft.leagueIds}
          onChange={leagueIds => updateDraft({ leagueIds })}
        />
      </FilterSection>
      <FilterSection title={t('matches.filters.status')}>
        <SegmentedControl
          label={t('matches.filters.status')}
          options={(['all', ...MATCH_GROUPS] as const).map(value => ({
            value,
            label: t(`matches.groups.${value}`),
          }))}
          value={draft.group}
          onChange={group => updateDraft({ group })}
        />
      </FilterSection>
      <SettingsRow
        label={t('matches.filters.followedOnly')}
        description={t('matches.filters.followedCount', { count: followedLeagueIds.length })}
        padded={false}
        trailing={
          <Toggle
            label={t('matches.filters.followedOnly')}
            value={draft.followedOnly}
            onChange={followedOnly => updateDraft({ followedOnly })}
          />
        }
      />
    </>
  );
}

function PredictionFilters({ matches, followedLeagueIds, draft, updateDraft }: SectionProps) {
  const { t } = useTranslation();
  const [fromPercent, toPercent] = draft.marketPercentRange;
  return (
    <>
      <FilterSection title={t('matches.filters.market')} note={t('matches.filters.marketNote')}>
        <Card tone="inset" padded={false}>
          {MARKET_FILTERS.map((market, index) => (
            <View key={market}>
              {index > 0 && <Divider />}
              <RadioRow
                label={t(`matches.filters.marketOptions.${market}.label`)}
                description={t(`matches.filters.marketOptions.${market}.description`)}
                count={filterMatches(matches, { ...draft, market }, followedLeagueIds).length}
                selected={draft.market === market}
                onPress={() => updateDraft({ market })}
              />
            </View>
          ))}
        </Card>
      </FilterSection>
      <FilterSection title={t('matches.filters.predictedOutcome')}>
        <SegmentedControl
          label={t('matches.filters.predictedOutcome')}
          options={(['any', ...OUTCOMES] as const).map(value => ({
            value,
            label: t(`matches.filters.outcomes.${value}`),
          }))}
          value={draft.predictedOutcome}
          onChange={predictedOutcome => updateDraft({ predictedOutcome })}
        />
      </FilterSection>
      <FilterSection
        title={t('matches.filters.marketRange')}
        value={t('matches.filters.marketRangeValue', { from: fromPercent, to: toPercent })}
        note={t('matches.filters.marketRangeNote')}
      >
        <RangeSlider
          label={t('matches.filters.marketRange')}
          min={0}
          max={100}
          step={PERCENT_STEP}
          ticks={PERCENT_TICKS}
          formatValue={percent => `${percent}%`}
          value={draft.marketPercentRange}
          onChange={marketPercentRange => updateDraft({ marketPercentRange })}
        />
      </FilterSection>
    </>
  );
}

function FilterSection({
  title,
  value,
  note,
  children,
}: {
  title: string;
  value?: string;
  note?: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} variant="overline" trailing={value} style={styles.sectionHeader} />
      {children}
      {note !== undefined && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingTop: spacing.xxs },
  sectionHeader: { paddingHorizontal: 0 },
});
