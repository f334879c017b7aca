import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeagueScopeSheet, useLeagueScopeLabel } from '@ui/features/alertBuilder';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { DateRangeSheet } from '@ui/shared/components/CalendarSheet';
import { Card } from '@ui/shared/components/Card';
import { FieldError } from '@ui/shared/components/FieldError';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { formatDate } from '@ui/shared/format/dates';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { MAX_DAY_COUNT, PRESET_DAY_COUNTS, type BacktestScope } from '../hooks/useBacktestScope';
import { formatDateRange } from '../formatDateRange';

const CUSTOM_PERIOD = 0;

interface SetupCardProps {
  scope: BacktestScope;
  isRunning: boolean;
  onRun: () => void;
}

export function SetupCard({ scope, isRunning, onRun }: SetupCardProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const leagueLabel = useLeagueScopeLabel(scope.leagueIds);
  const [openSheet, setOpenSheet] = useState<'dates' | 'leagues'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { dataRange } = scope;
  const periodOptions = [
    ...PRESET_DAY_COUNTS.map(count => ({ value: count, label: t('backtests.setup.days', { count }) })),
    { value: CUSTOM_PERIOD, label: t('backtests.setup.custom') },
  ];

  return (
    <>
      <Card title={t('backtests.setup.range')} trailing={formatDateRange(scope.range)}>
        <SegmentedControl
          label={t('backtests.setup.range')}
          options={periodOptions}
          value={scope.presetDayCount ?? CUSTOM_PERIOD}
          onChange={period => (period === CUSTOM_PERIOD ? setOpenSheet('dates') : scope.setPeriod(period))}
        />
        {scope.isTooLong && <FieldError message={t('backtests.setup.tooLong', { count: MAX_DAY_COUNT })} />}
        <SettingsRow
          icon="trophy-outline"
          label={t('backtests.setup.leagues')}
          value={leagueLabel}
          padded={false}
          onPress={() => setOpenSheet('leagues')}
        />
        <Button
          icon={isOffline ? 'cloud-off-outline' : 'play'}
          label={t(isOffline ? 'backtests.setup.offline' : 'backtests.setup.run')}
          disabled={isOffline || scope.isTooLong}
          loading={isRunning}
          onPress={onRun}
        />
      </Card>
      {!isRunning && (
        <AppText variant="label" weight="regular" color="textMuted" align="center">
          {t('backtests.setup.introduction')}
          {dataRange &&
            ` ${t('backtests.setup.dataRange', { from: formatDate(dataRange.from, 'shortWithYear'), to: formatDate(dataRange.to, 'shortWithYear') })}`}
        </AppText>
      )}
      <DateRangeSheet
        visible={openSheet === 'dates'}
        title={t('backtests.setup.range')}
        value={scope.range}
        minDay={dataRange?.from}
        maxDay={scope.lastDay}
        onChange={scope.setPeriod}
        onClose={closeSheet}
      />
      <LeagueScopeSheet
        visible={openSheet === 'leagues'}
        leagueIds={scope.leagueIds}
        onChange={scope.setLeagueIds}
        onClose={closeSheet}
      />
    </>
  );
}
