import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RootStackScreenProps } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { StackHeader } from '@ui/shared/components/StackHeader';
import { TextLink } from '@ui/shared/components/TextLink';
import { formatCountdown } from '@ui/shared/format/dates';
import { spacing } from '@ui/shared/theme';
import { CodeField } from '../components/CodeField';
import { FloodlightGlow } from '../components/FloodlightGlow';
import { Hero } from '../components/Hero';
import { IconEmblem } from '../components/IconEmblem';
import { useCodeSignIn } from '../hooks/useCodeSignIn';
import { useResendEmail } from '../hooks/useResendEmail';
import { useScrollToFormOnKeyboard } from '../hooks/useScrollToFormOnKeyboard';

export function CheckEmailScreen({ route }: RootStackScreenProps<'CheckEmail'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { code, changeCode, submitCode, canSubmit, isVerifying, retrySeconds, error } = useCodeSignIn(email);
  const { resendEmail, canResend, waitSeconds } = useResendEmail(email);
  const { scrollRef, onFormLayout } = useScrollToFormOnKeyboard();

  const submitLabel =
    retrySeconds > 0
      ? t('signIn.retryIn', { countdown: formatCountdown(retrySeconds) })
      : t('signIn.checkEmail.submit');
  const resendLabel =
    waitSeconds > 0
      ? t('signIn.checkEmail.resendIn', { countdown: formatCountdown(waitSeconds) })
      : t('signIn.checkEmail.resend');

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <FloodlightGlow />
          <StackHeader title={null} />
        </>
      }
    >
      <Hero
        renderEmblem={size => <IconEmblem icon="email-outline" size={size} />}
        title={t('signIn.checkEmail.title')}
        message={
          <>
            {t('signIn.checkEmail.sentTo')}
            {'\n'}
            <AppText variant="subheading">{email}</AppText>
            {'\n'}
            {t('signIn.checkEmail.instructions')}
          </>
        }
      />
      <View style={styles.form} onLayout={onFormLayout}>
        <CodeField label={t('signIn.checkEmail.code')} code={code} error={error} onChange={changeCode} />
        <Button label={submitLabel} loading={isVerifying} disabled={!canSubmit} onPress={submitCode} />
        <View>
          <TextLink label={resendLabel} disabled={!canResend} onPress={resendEmail} />
          <AppText variant="caption" color="textMuted" align="center">
            {t('signIn.checkEmail.spamHint')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
