import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={18}
      color="textMuted"
      label={t('components.clearSearch')}
      style={styles.clearButton}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      round
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.lg } });
