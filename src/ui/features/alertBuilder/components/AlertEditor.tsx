import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AlertDraft } from '@data/api/generated/types.gen';
import { Banner } from '@ui/shared/components/Banner';
import { Button } from '@ui/shared/components/Button';
import { Screen } from '@ui/shared/components/Screen';
import { StackHeader } from '@ui/shared/components/StackHeader';
import { useIsKeyboardVisible } from '@ui/shared/hooks/useIsKeyboardVisible';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import { spacing } from '@ui/shared/theme';
import { useAlertEditor } from '../hooks/useAlertEditor';
import { ConditionList } from './ConditionList';
import { ConditionSummaryCard } from './ConditionSummaryCard';
import { DiscardWarningSheet } from './DiscardWarningSheet';
import { LivePreviewBar } from './LivePreviewBar';
import { NameField } from './NameField';
import { PromptCard } from './PromptCard';
import { ScopeSection } from './ScopeSection';

interface AlertEditorProps {
  initialDraft: AlertDraft;
  alertId?: string;
}

export function AlertEditor({ initialDraft, alertId }: AlertEditorProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const editor = useAlertEditor(initialDraft, alertId);
  const { previewQuery, submitError } = editor;

  const renderStatus = () => {
    if (isOffline)
      return <Banner tone="warning" icon="cloud-off-outline" message={t('alertBuilder.offline')} />;
    if (submitError) return <Banner tone="danger" message={submitError} />;
    // Above a keyboard, a small phone needs the space for the field being typed in.
    const preview = editor.isValid && !isKeyboardVisible ? previewQuery.data : undefined;
    return preview && <LivePreviewBar preview={preview} onOpenMatch={editor.openMatch} />;
  };

  const footer = (
    <>
      {renderStatus()}
      <View style={styles.actions}>
        <Button
          label={t('alertBuilder.backtest')}
          icon="history"
          variant="outlined"
          disabled={isOffline}
          style={styles.action}
          onPress={editor.backtest}
        />
        <Button
          label={t('alertBuilder.save')}
          icon="check"
          loading={editor.isSaving}
          disabled={isOffline}
          style={styles.action}
          onPress={editor.save}
        />
      </View>
    </>
  );

  const title = t(alertId === undefined ? 'alertBuilder.newTitle' : 'alertBuilder.editTitle');
  return (
    <FormProvider {...editor.form}>
      <Screen header={<StackHeader leading="close" title={title} />} footer={footer}>
        <PromptCard prompt={editor.prompt} isOffline={isOffline} />
        <NameField />
        <ConditionList />
        <ScopeSection />
        <ConditionSummaryCard query={previewQuery} isValid={editor.isValid} isOffline={isOffline} />
      </Screen>
      <DiscardWarningSheet hasChanges={editor.hasChanges} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: spacing.md }, action: { flex: 1 } });
