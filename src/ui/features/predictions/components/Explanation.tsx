import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Button } from '@ui/shared/components/Button';
import { IconTile } from '@ui/shared/components/IconTile';
import { InfoButton } from '@ui/shared/components/InfoButton';
import { spacing } from '@ui/shared/theme';
import { useOutcomeStyles } from '../hooks/useOutcomeStyles';
import type { PredictionProps } from '../types';

interface ExplanationProps extends PredictionProps {
  title: string;
  /** What "Ask Guru why" asks. The default is about the likeliest outcome. */
  question?: string;
  /** Replaces the (i) button. */
  renderButton?: (openSheet: () => void) => ReactNode;
  children: ReactNode;
}

/** An (i) button, and the sheet with `children` that it opens. */
export function Explanation(props: ExplanationProps) {
  const { match, prediction, onAskGuru, title, question, renderButton, children } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const result = useOutcomeStyles(match)[prediction.likeliestOutcome].phrase;
  // Both cards have the same figures, so their buttons need distinct accessible names.
  const isBesideLiveCard = prediction.kind === 'pre' && match.group === 'live';
  const subject = isBesideLiveCard ? t('predictions.explanation.preMatchSubject', { title }) : title;

  const openSheet = () => setIsOpen(true);
  const closeSheet = () => setIsOpen(false);
  const askGuru = () => {
    closeSheet();
    onAskGuru(question ?? t(`predictions.explanation.question.${prediction.kind}`, { result }));
  };

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('predictions.explanation.askGuru')}
        variant="guru"
        icon="creation"
        style={styles.action}
        onPress={askGuru}
      />
      <Button label={t('predictions.explanation.dismiss')} style={styles.action} onPress={closeSheet} />
    </View>
  );
  return (
    <>
      {renderButton ? renderButton(openSheet) : <InfoButton label={subject} onPress={openSheet} />}
      <BottomSheet
        visible={isOpen}
        title={title}
        leading={<IconTile icon="creation" tone="guru" />}
        footer={footer}
        onClose={closeSheet}
      >
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '36%' },
});
