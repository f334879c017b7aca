import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { zScoreState } from '@data/api/generated/zod.gen';
import { LAST_MINUTE, MIN_COOLDOWN_MIN, ONCE_PER_MATCH_COOLDOWN_MIN } from '@domain/alertConditions';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { Chip } from '@ui/shared/components/Chip';
import { Divider } from '@ui/shared/components/Divider';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { SettingsRow } from '@ui/shared/components/SettingsRow';
import { Stepper } from '@ui/shared/components/Stepper';
import { Toggle } from '@ui/shared/components/Toggle';
import { spacing } from '@ui/shared/theme';
import type { AlertFormValues } from '../alertForm';
import { useLeagueScopeLabel } from '../hooks/useLeagueScopeLabel';
import { LeagueScopeSheet } from './LeagueScopeSheet';
import { MinuteRangeField } from './MinuteRangeField';

const COOLDOWN_STEP_MIN = 5;
const DEFAULT_REPEAT_COOLDOWN_MIN = 15;

function ScoreStateField() {
  const { t } = useTranslation();
  const { field } = useController<AlertFormValues, 'scoreState'>({ name: 'scoreState' });
  return (
    <View role="group" aria-label={t('alertBuilder.scope.scoreState')} style={styles.scoreState}>
      <AppText weight="semibold">{t('alertBuilder.scope.scoreState')}</AppText>
      <View style={styles.chips}>
        {zScoreState.options.map(scoreState => (
          <Chip
            key={scoreState}
            label={t(`alertBuilder.scoreStates.${scoreState}`)}
            selected={scoreState === field.value}
            onPress={() => field.onChange(scoreState)}
          />
        ))}
      </View>
    </View>
  );
}

function LeagueScopeField() {
  const { t } = useTranslation();
  const { field } = useController<AlertFormValues, 'leagueIds'>({ name: 'leagueIds' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const scopeLabel = useLeagueScopeLabel(field.value);
  return (
    <>
      <SettingsRow
        icon="trophy-outline"
        label={t('alertBuilder.leagues.title')}
        value={scopeLabel}
        padded={false}
        onPress={() => setIsSheetVisible(true)}
      />
      <LeagueScopeSheet
        visible={isSheetVisible}
        leagueIds={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function CooldownField() {
  const { t } = useTranslation();
  const { field } = useController<AlertFormValues, 'cooldownMin'>({ name: 'cooldownMin' });
  const isOncePerMatch = field.value === ONCE_PER_MATCH_COOLDOWN_MIN;
  const onceLabel = t('alertBuilder.scope.oncePerMatch');
  const cooldownLabel = t('alertBuilder.scope.cooldown');
  const toggleOnce = (isOnce: boolean) =>
    field.onChange(isOnce ? ONCE_PER_MATCH_COOLDOWN_MIN : DEFAULT_REPEAT_COOLDOWN_MIN);
  return (
    <>
      <SettingsRow
        icon="repeat-off"
        label={onceLabel}
        description={isOncePerMatch ? t('alertBuilder.scope.oncePerMatchHint') : undefined}
        padded={false}
        trailing={<Toggle label={onceLabel} value={isOncePerMatch} onChange={toggleOnce} />}
      />
      {!isOncePerMatch && (
        <SettingsRow
          icon="timer-outline"
          label={cooldownLabel}
          padded={false}
          style={styles.cooldown}
          trailing={
            <Stepper
              label={cooldownLabel}
              min={MIN_COOLDOWN_MIN}
              max={ONCE_PER_MATCH_COOLDOWN_MIN}
              step={COOLDOWN_STEP_MIN}
              value={field.value}
              formatValue={count => t('alertBuilder.minutes', { count })}
              onChange={field.onChange}
            />
          }
        />
      )}
    </>
  );
}

export function ScopeSection() {
  const { t } = useTranslation();
  const { control, setValue, getFieldState } = useFormContext<AlertFormValues>();
  const { field: halfTimeOnly } = useController({ control, name: 'halfTimeOnly' });

  // The minute range is hidden at half-time, where an error in it could not be corrected.
  const changeHalfTimeOnly = (isHalfTimeOnly: boolean) => {
    if (getFieldState('minuteFrom').invalid || getFieldState('minuteTo').invalid) {
      setValue('minuteFrom', '0');
      setValue('minuteTo', String(LAST_MINUTE));
    }
    halfTimeOnly.onChange(isHalfTimeOnly);
  };

  return (
    <>
      <SectionHeader title={t('alertBuilder.scope.title')} style={styles.header} />
      <Card padded={false} style={styles.card}>
        {!halfTimeOnly.value && (
          <>
            <MinuteRangeField />
            <Divider />
          </>
        )}
        <SettingsRow
          icon="circle-half-full"
          label={t('alertBuilder.scope.halfTimeOnly')}
          description={halfTimeOnly.value ? t('alertBuilder.scope.halfTimeOnlyHint') : undefined}
          padded={false}
          trailing={
            <Toggle
              label={t('alertBuilder.scope.halfTimeOnly')}
              value={halfTimeOnly.value}
              onChange={changeHalfTimeOnly}
            />
          }
        />
        <Divider />
        <ScoreStateField />
        <Divider />
        <LeagueScopeField />
        {!halfTimeOnly.value && (
          <>
            <Divider />
            <CooldownField />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  card: { paddingHorizontal: spacing.xl - 1 },
  scoreState: { gap: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  cooldown: { marginBottom: spacing.sm },
});
