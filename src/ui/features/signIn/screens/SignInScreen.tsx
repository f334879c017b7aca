import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@ui/app/ServicesContext';
import { useOpenUrl } from '@ui/features/account';
import { Button } from '@ui/shared/components/Button';
import { Logo } from '@ui/shared/components/Logo';
import { Screen } from '@ui/shared/components/Screen';
import { TextField } from '@ui/shared/components/TextField';
import { formatCountdown } from '@ui/shared/format/dates';
import { spacing } from '@ui/shared/theme';
import { FloodlightGlow } from '../components/FloodlightGlow';
import { Hero } from '../components/Hero';
import { IdentityButtons } from '../components/IdentityButtons';
import { LegalNotice } from '../components/LegalNotice';
import { useEmailSignIn } from '../hooks/useEmailSignIn';
import { useIdentitySignIn } from '../hooks/useIdentitySignIn';
import { useScrollToFormOnKeyboard } from '../hooks/useScrollToFormOnKeyboard';

export function SignInScreen() {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const openUrl = useOpenUrl();
  const { email, changeEmail, error, isSending, retrySeconds, sendLink } = useEmailSignIn();
  const { signInWith, ...identityState } = useIdentitySignIn();
  const { scrollRef, onFormLayout } = useScrollToFormOnKeyboard();
  const isRateLimited = retrySeconds > 0;

  return (
    <Screen header={<FloodlightGlow />} scrollRef={scrollRef}>
      <Hero
        renderEmblem={size => <Logo size={size} />}
        title={t('signIn.appName')}
        titleVariant="display"
        message={t('signIn.tagline')}
        showsExample
      />
      <View style={styles.form} onLayout={onFormLayout}>
        <TextField
          label={t('signIn.email')}
          placeholder={t('signIn.email')}
          icon="email-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={email}
          error={error}
          onChangeText={changeEmail}
          onSubmitEditing={sendLink}
        />
        <Button
          label={
            isRateLimited
              ? t('signIn.retryIn', { countdown: formatCountdown(retrySeconds) })
              : t('signIn.sendLink')
          }
          loading={isSending}
          disabled={isRateLimited}
          onPress={sendLink}
        />
        <IdentityButtons {...identityState} onSelect={signInWith} />
        <LegalNotice onOpenPage={page => openUrl(`${apiUrl}/${page}`)} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { marginTop: 'auto', gap: spacing.lg, paddingHorizontal: spacing.lg },
});
