import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '@domain/alertConditions';
import { AppText } from '@ui/shared/components/AppText';
import { TextField } from '@ui/shared/components/TextField';
import type { AlertFormValues } from '../alertForm';

export function NameField() {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<AlertFormValues, 'name'>({ name: 'name' });
  return (
    <TextField
      ref={ref}
      label={t('alertBuilder.name')}
      showsLabel
      value={value}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      selectTextOnFocus={value === t('alertBuilder.defaultName')}
      error={fieldState.error?.message}
      trailing={
        <AppText variant="caption" color="textMuted" tabular>
          {value.length}/{MAX_NAME_LENGTH}
        </AppText>
      }
    />
  );
}
