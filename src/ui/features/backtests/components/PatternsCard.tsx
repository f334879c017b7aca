import { useTranslation } from 'react-i18next';
import type { Backtest, Blocker } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { CardSection } from './CardSection';
import { ShareRow } from './ShareRow';

const SCORE_STATES = ['level', 'homeLead', 'awayLead'] as const;

/** Ranges of `byPeriod`, whose entries are 15 minutes each. */
const STAGES = [
  { name: 'firstHalf', start: 0, end: 3 },
  { name: 'secondHalf', start: 3, end: 5 },
  { name: 'closingStage', start: 5, end: 7 },
] as const;

function BlockerRows({ blockers }: { blockers: Blocker[] }) {
  const { t } = useTranslation();
  const [topBlocker, ...otherBlockers] = blockers;
  if (!topBlocker) return null;
  return (
    <>
      {otherBlockers.length > 0 && (
        <AppText variant="overline" color="warning">
          {t('backtests.patterns.topBlocker')}
        </AppText>
      )}
      <ShareRow label={topBlocker.label} share={topBlocker.unmetShare} color="warning" />
      {otherBlockers.map(({ conditionIndex, label, unmetShare }) => (
        <ShareRow key={conditionIndex ?? label} label={label} share={unmetShare} color="seriesNeutral" />
      ))}
    </>
  );
}

export function PatternsCard({
  backtest: { triggers, byScoreState, byPeriod, blockers },
}: {
  backtest: Backtest;
}) {
  const { t } = useTranslation();
  const blockerHeader = {
    title: t('backtests.patterns.blockers'),
    caption: t('backtests.patterns.blockerColumn'),
  };
  if (triggers === 0) {
    return blockers.length === 0 ? null : (
      <Card title={blockerHeader.title} trailing={blockerHeader.caption}>
        <BlockerRows blockers={blockers} />
      </Card>
    );
  }

  const stages = STAGES.map(({ name, start, end }) => ({
    name,
    count: byPeriod.slice(start, end).reduce((sum, count) => sum + count, 0),
  }));
  const renderCounts = (
    counts: { name: (typeof SCORE_STATES)[number] | (typeof STAGES)[number]['name']; count: number }[],
  ) =>
    counts
      .filter(({ count }) => count > 0)
      .map(({ name, count }) => (
        <ShareRow key={name} label={t(`backtests.patterns.${name}`)} share={count / triggers} />
      ));

  return (
    <Card title={t('backtests.patterns.score')}>
      {renderCounts(SCORE_STATES.map(name => ({ name, count: byScoreState[name] })))}
      <CardSection title={t('backtests.patterns.period')} />
      {renderCounts(stages)}
      <CardSection {...blockerHeader} />
      <BlockerRows blockers={blockers} />
    </Card>
  );
}
