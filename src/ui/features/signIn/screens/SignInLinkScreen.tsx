import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RootStackScreenProps } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { EmptyState } from '@ui/shared/components/EmptyState';
import { Logo } from '@ui/shared/components/Logo';
import { Screen } from '@ui/shared/components/Screen';
import { TextLink } from '@ui/shared/components/TextLink';
import { spacing, useTheme } from '@ui/shared/theme';
import { useSignInLink } from '../hooks/useSignInLink';

/** Opened by the magic link. */
export function SignInLinkScreen({ route, navigation }: RootStackScreenProps<'SignInLink'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { unconfirmedEmail, confirmEmail, isLinkRejected, error, retry } = useSignInLink(
    route.params?.token ?? '',
  );
  const openSignIn = () => navigation.popTo('SignIn');

  if (isLinkRejected) {
    return (
      <Screen>
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('signIn.link.expiredTitle')}
          message={t('signIn.link.expiredMessage')}
          actionLabel={t('signIn.link.requestNew')}
          onAction={openSignIn}
        />
      </Screen>
    );
  }

  if (error !== null) {
    return (
      <Screen>
        <EmptyState
          icon="alert-outline"
          tone="danger"
          title={t('signIn.link.failedTitle')}
          message={error}
          actionLabel={t('components.tryAgain')}
          actionIcon="refresh"
          onAction={retry}
        >
          <TextLink label={t('signIn.link.otherWay')} onPress={openSignIn} />
        </EmptyState>
      </Screen>
    );
  }

  if (unconfirmedEmail !== undefined) {
    return (
      <Screen>
        <EmptyState
          icon="account-question-outline"
          title={t('signIn.link.confirmTitle')}
          message={t('signIn.link.confirmMessage', { email: unconfirmedEmail })}
          actionLabel={t('signIn.link.confirm')}
          onAction={confirmEmail}
        >
          <TextLink label={t('signIn.link.decline')} onPress={openSignIn} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.progress}>
        <Logo size={84} />
        <ActivityIndicator color={colors.primaryText} aria-hidden />
        <AppText variant="subheading" color="textSecondary" aria-live="polite">
          {t('signIn.link.signingIn')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
