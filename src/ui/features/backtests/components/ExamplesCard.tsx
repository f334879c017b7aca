import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BacktestExample } from '@data/api/generated/types.gen';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { FixtureBadges } from '@ui/shared/components/FixtureBadges';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { formatDate } from '@ui/shared/format/dates';
import { formatMinute, formatScore } from '@ui/shared/format/matchClock';
import { spacing } from '@ui/shared/theme';

const SHOWN_EXAMPLE_COUNT = 5;

function ExampleRow({ example, onPress }: { example: BacktestExample; onPress: () => void }) {
  const { t } = useTranslation();
  const { homeTeam, awayTeam, homeScore, awayScore } = example;
  const score = homeScore === null || awayScore === null ? '–' : formatScore(homeScore, awayScore);
  const details = [formatDate(example.kickoff), formatMinute(example.minute, example.addedMinute)];
  if (example.outcomes.goal === 'happened') details.push(t('backtests.examples.goal'));

  return (
    <SettingsRow
      leading={<FixtureBadges homeTeam={homeTeam} awayTeam={awayTeam} />}
      label={`${homeTeam.name} ${score} ${awayTeam.name}`}
      description={details.join(' · ')}
      onPress={onPress}
      style={styles.row}
    />
  );
}

export function ExamplesCard({
  examples,
  onOpen,
}: {
  examples: BacktestExample[];
  onOpen: (matchId: string) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('backtests.examples.title')} trailing={t('backtests.examples.hint')} />
      <Card padded={false}>
        {examples.slice(0, SHOWN_EXAMPLE_COUNT).map((example, index) => (
          <Fragment key={example.matchId}>
            {index > 0 && <Divider inset />}
            <ExampleRow example={example} onPress={() => onOpen(example.matchId)} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
