import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '@data/api/ApiError';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Skeleton } from '@ui/shared/components/Skeleton';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import { spacing } from '@ui/shared/theme';
import { GuruBubble, UserBubble } from './ChatBubbles';

interface UnansweredQuestionProps {
  text: string;
  /** Null while the answer is on its way. */
  error: Error | null;
  canRetry: boolean;
  onRetry: () => void;
}

export function UnansweredQuestion({ text, error, canRetry, onRetry }: UnansweredQuestionProps) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(error);
  return (
    <View style={styles.exchange}>
      <UserBubble text={text} />
      <GuruBubble>
        {error ? (
          <>
            <AppText role="alert" color="danger" weight="semibold">
              {errorMessage}
            </AppText>
            {hasErrorCode(error, 'guru_busy') && (
              <AppText variant="caption" color="textMuted">
                {t('assistant.notCharged')}
              </AppText>
            )}
            <Button
              label={t('assistant.retry')}
              icon="refresh"
              variant="guru"
              size="small"
              disabled={!canRetry}
              style={styles.retry}
              onPress={onRetry}
            />
          </>
        ) : (
          <View accessible role="progressbar" aria-label={t('assistant.thinking')} style={styles.lines}>
            <Skeleton />
            <Skeleton width="60%" />
          </View>
        )}
      </GuruBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.lg },
  lines: { gap: spacing.md, paddingVertical: spacing.xs },
  retry: { alignSelf: 'flex-start' },
});
