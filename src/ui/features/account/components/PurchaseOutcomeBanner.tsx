import { useTranslation } from 'react-i18next';
import type { Tier } from '@data/api/generated/types.gen';
import { Banner } from '@ui/shared/components/Banner';
import type { Tone } from '@ui/shared/theme';
import type { PurchaseOutcome } from '../hooks/useStoreCheckout';

const OUTCOME_TONES: Record<PurchaseOutcome, Tone> = {
  activated: 'primary',
  scheduled: 'primary',
  pending: 'warning',
  unconfirmed: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  storeFailed: 'danger',
  refused: 'danger',
  ownedByOtherAccount: 'danger',
};

export function PurchaseOutcomeBanner({ outcome, tier }: { outcome?: PurchaseOutcome; tier: Tier }) {
  const { t } = useTranslation();
  if (!outcome) return null;
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      icon={OUTCOME_TONES[outcome] === 'warning' ? 'clock-outline' : undefined}
      message={t(`plans.outcomes.${outcome}`, { tier: t(`plans.tiers.${tier}`) })}
    />
  );
}
