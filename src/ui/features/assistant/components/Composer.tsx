import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { IconButton } from '@ui/shared/components/IconButton';
import { SurfaceContext } from '@ui/shared/components/SurfaceContext';
import { TextField } from '@ui/shared/components/TextField';
import { formatTime } from '@ui/shared/format/dates';
import { useBottomInset } from '@ui/shared/hooks/useBottomInset';
import { PINNED_FONT_SCALE, FontScaleLimit, radii, spacing, useStyles, type Theme } from '@ui/shared/theme';
import type { ChatState } from '../hooks/useChat';
import { useUnsentQuestion } from '../hooks/useUnsentQuestion';

const MAX_QUESTION_LENGTH = 500;

function ComposerStatus({ chat }: { chat: ChatState }) {
  const { t } = useTranslation();
  const quota = chat.chatQuery.data?.quota;
  if (chat.isOffline)
    return <Banner tone="warning" icon="cloud-off-outline" message={t('assistant.offline')} />;
  if (quota?.remainingCount === 0) {
    return (
      <Banner
        tone="guru"
        icon="lock-outline"
        message={t('assistant.quotaUsed', { limit: quota.limit, time: formatTime(quota.resetsAt) })}
        actionLabel={t('assistant.seePlans')}
        onAction={chat.openPlans}
      />
    );
  }
  return (
    <AppText variant="caption" color="textMuted" align="center" tabular>
      {quota
        ? t('assistant.questionsLeft', { remainingCount: quota.remainingCount, count: quota.limit })
        : ' '}
    </AppText>
  );
}

export function Composer({ matchId, chat }: { matchId: string; chat: ChatState }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { text, changeText } = useUnsentQuestion(matchId);
  const canSend = chat.canAsk && text.trim() !== '';

  function sendQuestion() {
    if (!canSend) return;
    chat.ask(text.trim());
    changeText('');
  }

  return (
    <View style={[styles.composer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      <FontScaleLimit value={PINNED_FONT_SCALE}>
        <SurfaceContext value>
          <View style={styles.row}>
            <TextField
              label={t('assistant.inputLabel')}
              placeholder={t('assistant.inputLabel')}
              value={text}
              maxLength={MAX_QUESTION_LENGTH}
              enterKeyHint="send"
              submitBehavior="submit"
              round
              style={styles.field}
              onChangeText={changeText}
              onSubmitEditing={sendQuestion}
            />
            <IconButton
              icon="arrow-up"
              label={t('assistant.send')}
              color={canSend ? 'onPrimary' : 'textSecondary'}
              disabled={!canSend}
              style={[styles.send, canSend && styles.enabledSend]}
              onPress={sendQuestion}
            />
          </View>
          <ComposerStatus chat={chat} />
        </SurfaceContext>
      </FontScaleLimit>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    composer: {
      gap: spacing.sm,
      paddingTop: 10,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    field: { flex: 1 },
    send: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
    enabledSend: { backgroundColor: colors.primary },
  });
