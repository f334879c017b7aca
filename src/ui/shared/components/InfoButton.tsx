import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';
import { IconButton } from './IconButton';

const ICON_SIZE = 18;

interface InfoButtonProps {
  /** What the button explains. The accessible name is "About <label>". */
  label: string;
  onPress: () => void;
}

export function InfoButton({ label, onPress }: InfoButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="information-outline"
      label={t('components.about', { subject: label })}
      size={ICON_SIZE}
      color="textMuted"
      style={styles.button}
      onPress={onPress}
    />
  );
}

// The negative margin keeps the touch target at full size while the layout reserves only the icon's.
const styles = StyleSheet.create({ button: { margin: (ICON_SIZE - MIN_TOUCH_SIZE) / 2 } });
