import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Match, PredictionFactor } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import type { IconName } from '@ui/shared/components/Icon';
import { TextLink } from '@ui/shared/components/TextLink';
import { formatSigned } from '@ui/shared/format/numbers';
import { spacing } from '@ui/shared/theme';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';
import type { PredictionProps } from '../types';
import { DetailRow } from './DetailRow';
import { Explanation } from './Explanation';
import { FigureHeader } from './Headers';

const COLLAPSED_ROW_COUNT = 3;

const FACTOR_ICONS: Record<PredictionFactor['key'], IconName> = {
  score: 'scoreboard-outline',
  redCards: 'cards',
  shots: 'bullseye-arrow',
  dangerousAttacks: 'run-fast',
  possession: 'soccer',
  pressure: 'gauge',
  strength: 'shield-star-outline',
  homeAdvantage: 'stadium-outline',
  form: 'trending-up',
  headToHead: 'swap-horizontal',
};

function FactorRow({ match, factor }: { match: Match; factor: PredictionFactor }) {
  const { t } = useTranslation();
  const outcomes = useOutcomeStyles(match);
  const { key, title, detail, side, effectPoints } = factor;
  const effect = side ? (
    <AppText variant="label" weight="bold" color={outcomes[side].color} tabular>
      {`${outcomes[side].code} ${formatSigned(effectPoints)}`}
    </AppText>
  ) : (
    <AppText variant="caption" color="textMuted">
      {t('predictions.factors.noEffect')}
    </AppText>
  );
  return <DetailRow icon={FACTOR_ICONS[key]} title={title} detail={detail} trailing={effect} />;
}

export function FactorsSection(props: PredictionProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { match, prediction } = props;
  const { factors, likeliestOutcome, rationale } = prediction;
  const visibleFactors = isExpanded ? factors : factors.slice(0, COLLAPSED_ROW_COUNT);
  const title =
    likeliestOutcome === 'draw'
      ? t('predictions.factors.drawTitle')
      : t('predictions.factors.title', { team: match[likeliestOutcome] });
  const infoButton = (
    <Explanation {...props} title={t('predictions.explanation.factors.title')}>
      <AppText color="textSecondary">{t('predictions.explanation.factors.body')}</AppText>
    </Explanation>
  );
  return (
    <>
      <FigureHeader title={title} infoButton={infoButton} trailing={t('predictions.factors.unit')} />
      <AppText variant="label" weight="regular" color="textSecondary">
        {rationale}
      </AppText>
      {visibleFactors.map(factor => (
        <FactorRow key={factor.key} match={match} factor={factor} />
      ))}
      {factors.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={
            isExpanded
              ? t('predictions.factors.showFewer')
              : t('predictions.factors.showAll', { count: factors.length })
          }
          style={styles.link}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
