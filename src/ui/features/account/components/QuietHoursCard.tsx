import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Account, AccountUpdateInput } from '@data/api/generated/types.gen';
import { DEFAULT_QUIET_HOURS, getSelectableTimes } from '@domain/quietHours';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { FieldError } from '@ui/shared/components/FieldError';
import { Select } from '@ui/shared/components/Select';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { Toggle } from '@ui/shared/components/Toggle';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { spacing } from '@ui/shared/theme';

interface QuietHoursCardProps extends Pick<Account, 'quietStart' | 'quietEnd'> {
  isOffline: boolean;
  error: Error | null;
  onChange: (update: AccountUpdateInput) => void;
}

function getTimeOptions(currentTime: string, otherEndTime: string) {
  return getSelectableTimes(currentTime, otherEndTime).map(time => ({ value: time, label: time }));
}

export function QuietHoursCard({ quietStart, quietEnd, isOffline, error, onChange }: QuietHoursCardProps) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(error);
  const label = t('account.quietHours.label');
  const isEnabled = quietStart !== null && quietEnd !== null;
  const hint = t(isEnabled ? 'account.quietHours.enabledHint' : 'account.quietHours.disabledHint');
  const setEnabled = (value: boolean) =>
    onChange(value ? DEFAULT_QUIET_HOURS : { quietStart: null, quietEnd: null });

  return (
    <Card padded={false}>
      <SettingsRow
        icon="weather-night"
        label={label}
        trailing={<Toggle label={label} value={isEnabled} disabled={isOffline} onChange={setEnabled} />}
      />
      <View style={styles.details}>
        {isEnabled && (
          <View style={styles.times}>
            <Select
              label={t('account.quietHours.from')}
              options={getTimeOptions(quietStart, quietEnd)}
              value={quietStart}
              disabled={isOffline}
              onChange={time => onChange({ quietStart: time, quietEnd })}
              style={styles.time}
            />
            <Select
              label={t('account.quietHours.until')}
              options={getTimeOptions(quietEnd, quietStart)}
              value={quietEnd}
              disabled={isOffline}
              onChange={time => onChange({ quietStart, quietEnd: time })}
              style={styles.time}
            />
          </View>
        )}
        <AppText variant="caption" color="textMuted">
          {isOffline ? t('account.quietHours.needsConnection') : hint}
        </AppText>
        <FieldError message={error && errorMessage} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  times: { flexDirection: 'row', gap: spacing.md },
  time: { flex: 1 },
});
