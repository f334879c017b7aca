import { useTranslation } from 'react-i18next';
import type { PlanAction } from '@domain/plans';
import { Button } from '@ui/shared/components/Button';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';

interface PlanActionButtonProps {
  action: PlanAction;
  price?: string;
  isPriceLoading: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function PlanActionButton({ action, price, isPriceLoading, isBusy, onPress }: PlanActionButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if ('store' in action) {
    const label = t(`plans.actions.${action.kind}`, { store: t(`plans.stores.${action.store}`) });
    return <Button label={label} variant="outlined" icon="open-in-new" onPress={onPress} />;
  }
  if (action.kind === 'none') return <Button label={t('plans.actions.none')} disabled onPress={onPress} />;
  if (isOffline) {
    return (
      <Button
        label={t('plans.actions.needsConnection')}
        icon="cloud-off-outline"
        disabled
        onPress={onPress}
      />
    );
  }
  if (!price) {
    const label = t(isPriceLoading ? 'plans.actions.loadingPrices' : 'plans.actions.noPrice');
    return <Button label={label} disabled onPress={onPress} />;
  }
  const label = t(`plans.actions.${action.kind}`, { tier: t(`plans.tiers.${action.tier}`), price });
  return <Button label={label} loading={isBusy} onPress={onPress} />;
}
