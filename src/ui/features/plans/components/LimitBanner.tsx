import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuotaLimit } from '@data/api/ApiError';
import type { Account } from '@data/api/generated/types.gen';
import { Banner } from '@ui/shared/components/Banner';
import { formatTime } from '@ui/shared/format/dates';

interface LimitBannerProps {
  account: Account;
  limit: QuotaLimit;
  resetsAt?: string;
}

/** Says which limit sent the user here, until the plan changes. */
export function LimitBanner({ account, limit, resetsAt = account.usage.resetsAt }: LimitBannerProps) {
  const { t } = useTranslation();
  const [limitedTier] = useState(account.tier);
  if (account.tier !== limitedTier) return null;

  const allowance = account.limits[limit];
  const reason = t(`plans.limitReached.${allowance === 0 ? 'regenerationsLocked' : limit}`, {
    limit: String(allowance),
  });
  const isDaily = limit === 'backtests' || limit === 'questions';
  const resetText = t('plans.limitReached.resetsAt', { time: formatTime(resetsAt) });
  return <Banner tone="warning" icon="lock-outline" message={isDaily ? `${reason} ${resetText}` : reason} />;
}
