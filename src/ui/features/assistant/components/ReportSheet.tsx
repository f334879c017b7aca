import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason } from '@data/endpoints/chat';
import { Banner } from '@ui/shared/components/Banner';
import { BottomSheet } from '@ui/shared/components/BottomSheet';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { RadioRow } from '@ui/shared/components/RadioRow';
import { useErrorWithCountdown } from '@ui/shared/hooks/useErrorWithCountdown';
import type { ReportState } from '../hooks/useReportAnswer';

const REASONS: ReportReason[] = ['wrong', 'misunderstood', 'inappropriate'];

export function ReportSheet({ report }: { report: ReportState }) {
  const { t } = useTranslation();
  const errorMessage = useErrorWithCountdown(report.error);
  return (
    <BottomSheet
      visible={report.isOpen}
      title={t('assistant.report.open')}
      subtitle={t('assistant.report.subtitle')}
      onClose={report.close}
      footer={
        <Button label={t('assistant.report.submit')} loading={report.isSubmitting} onPress={report.submit} />
      }
    >
      <Card tone="inset" padded={false}>
        <View role="radiogroup">
          {REASONS.map(reason => (
            <RadioRow
              key={reason}
              label={t(`assistant.report.reasons.${reason}`)}
              selected={reason === report.reason}
              onPress={() => report.setReason(reason)}
            />
          ))}
        </View>
      </Card>
      {report.error && <Banner tone="danger" message={errorMessage} />}
    </BottomSheet>
  );
}
