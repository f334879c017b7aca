import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '@data/api/generated/types.gen';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { IconButton } from '@ui/shared/components/IconButton';
import { MarkdownText } from '@ui/shared/components/MarkdownText';
import { StatBar } from '@ui/shared/components/StatBar';
import { radii, spacing, type SeriesColors } from '@ui/shared/theme';
import { GuruBubble } from './ChatBubbles';

const MAX_INDEX_VALUE = 100;

interface AnswerMessageProps {
  message: ChatMessage;
  colors: SeriesColors;
  onReport: (answerId: string) => void;
}

export function AnswerMessage({ message, colors, onReport }: AnswerMessageProps) {
  const { t } = useTranslation();
  const { id, text, comparisons, source, isReported } = message;
  return (
    <GuruBubble>
      <MarkdownText>{text}</MarkdownText>
      {comparisons.length > 0 && (
        <Card tone="inset" style={styles.comparisons}>
          {comparisons.map(({ scale, ...values }) => (
            <StatBar
              key={values.label}
              {...values}
              colors={colors}
              max={scale === 'index' ? MAX_INDEX_VALUE : undefined}
              formatValue={scale === 'percent' ? value => `${value}%` : undefined}
            />
          ))}
        </Card>
      )}
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted" style={styles.source}>
          {source}
        </AppText>
        {isReported ? (
          <AppText variant="caption" color="textMuted">
            {t('assistant.report.done')}
          </AppText>
        ) : (
          <IconButton
            icon="flag-outline"
            label={t('assistant.report.open')}
            size={16}
            color="textMuted"
            style={styles.report}
            onPress={() => onReport(id)}
          />
        )}
      </View>
    </GuruBubble>
  );
}

const styles = StyleSheet.create({
  comparisons: { gap: spacing.md, padding: spacing.lg - 1, borderRadius: radii.tile },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  source: { flex: 1 },
  // The 44 pt target overlaps the bubble's padding, so the footer stays one line high.
  report: { marginTop: -17, marginBottom: -11, marginRight: -13, paddingTop: spacing.sm },
});
