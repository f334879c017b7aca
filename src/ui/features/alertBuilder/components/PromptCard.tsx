import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Banner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import {
  MAX_FONT_SCALE,
  radii,
  spacing,
  typography,
  useFontScale,
  useIsLargeText,
  useStyles,
  useTheme,
  type Theme,
} from '@ui/shared/theme';
import type { DraftPrompt } from '../hooks/useDraftPrompt';

const MAX_PROMPT_LENGTH = 500;
const INPUT_HEIGHT = 84;

function PromptFeedback({ prompt: { result, error, submit } }: { prompt: DraftPrompt }) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(error);
  if (error) {
    return (
      <Banner tone="danger" message={errorMessage} actionLabel={t('components.retry')} onAction={submit} />
    );
  }
  if (!result?.unsupportedPhrases.length) return null;

  const phrases = result.unsupportedPhrases
    .map(phrase => t('alertBuilder.prompt.quotedPhrase', { phrase }))
    .join(', ');
  const messageKey = result.draft
    ? 'alertBuilder.prompt.unsupported'
    : 'alertBuilder.prompt.nothingUnderstood';
  return <Banner tone="warning" message={t(messageKey, { phrases })} />;
}

export function PromptCard({ prompt, isOffline }: { prompt: DraftPrompt; isOffline: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const { result } = prompt;

  const getHint = () => {
    if (isOffline) return t('alertBuilder.prompt.offline');
    if (result?.draft) return t('alertBuilder.prompt.drafted', { count: result.draft.conditions.length });
    return t(result ? 'alertBuilder.prompt.notDrafted' : 'alertBuilder.prompt.hint');
  };

  return (
    <Card tone="guru" padded={false} style={styles.card}>
      <View style={styles.row}>
        <Icon name="creation" color="guru" />
        <AppText weight="semibold" color="guru" role="heading" style={styles.fill}>
          {t('alertBuilder.prompt.title')}
        </AppText>
      </View>
      <TextInput
        aria-label={t('alertBuilder.prompt.title')}
        multiline
        value={prompt.text}
        onChangeText={prompt.setText}
        placeholder={t('alertBuilder.prompt.placeholder')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.guru}
        maxLength={MAX_PROMPT_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={prompt.submit}
        style={[styles.input, { minHeight: INPUT_HEIGHT * fontScale }]}
      />
      <PromptFeedback prompt={prompt} />
      <View style={isLargeText ? styles.stacked : styles.row}>
        <AppText variant="caption" color="guru" aria-live="polite" style={!isLargeText && styles.fill}>
          {getHint()}
        </AppText>
        <Button
          label={t(result ? 'alertBuilder.prompt.draftAgain' : 'alertBuilder.prompt.draft')}
          icon={result ? 'refresh' : 'creation'}
          variant="guruFilled"
          size="small"
          loading={prompt.isPending}
          disabled={isOffline}
          onPress={prompt.submit}
        />
      </View>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg - 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.xs },
    stacked: { gap: spacing.md },
    fill: { flex: 1 },
    input: {
      ...typography.body,
      padding: spacing.lg,
      borderRadius: radii.input,
      textAlignVertical: 'top',
      color: colors.text,
      backgroundColor: colors.surface,
    },
  });
