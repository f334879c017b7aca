import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AlertPreview } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Card } from '@ui/shared/components/Card';
import { Skeleton } from '@ui/shared/components/Skeleton';
import { joinComparisons } from '@ui/shared/format/lineBreaks';
import { spacing } from '@ui/shared/theme';

interface ConditionSummaryCardProps {
  query: UseQueryResult<AlertPreview>;
  isValid: boolean;
  isOffline: boolean;
}

function Summary({ query, isValid, isOffline }: ConditionSummaryCardProps) {
  const { t } = useTranslation();
  if (!isValid) return <AppText color="textMuted">{t('alertBuilder.summary.invalid')}</AppText>;
  if (query.data) {
    return (
      <AppText color="textSecondary">
        {query.data.summaryParts.map(({ text, isEmphasized }, index) =>
          isEmphasized ? (
            <AppText key={index} weight="semibold">
              {joinComparisons(text)}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    );
  }
  if (isOffline) return <AppText color="textMuted">{t('alertBuilder.summary.offline')}</AppText>;
  if (!query.error) return <Skeleton height={40} />;
  return (
    <Banner
      tone="danger"
      message={t('alertBuilder.summary.failed')}
      actionLabel={t('components.retry')}
      onAction={() => void query.refetch()}
    />
  );
}

export function ConditionSummaryCard(props: ConditionSummaryCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="textMuted" role="heading">
        {t('alertBuilder.summary.title')}
      </AppText>
      <Summary {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
