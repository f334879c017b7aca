import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fonts, radii, spacing, useStyles, type Theme } from '../theme';
import { TouchTarget } from './TouchTarget';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  invalid?: boolean;
  disabled?: boolean;
  /** Mutes a value that means "not set". */
  muted?: boolean;
  /** Replaces the default tile as what the user taps. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Opens the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function Select<Value extends string | number>(props: SelectProps<Value>) {
  const { label, options, value, onChange, invalid, disabled, muted, children, style } = props;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  const isWheel = Platform.OS === 'ios';

  const anchor = children ?? (
    <View style={[styles.tile, invalid && styles.invalid]}>
      <View style={styles.texts}>
        <AppText variant="micro" weight="medium" color="textMuted" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="label" color={disabled || muted ? 'textMuted' : 'text'} numberOfLines={1}>
          {selectedLabel}
        </AppText>
      </View>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </View>
  );

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!disabled}
      selectedValue={value}
      onValueChange={(_value, index) => {
        const option = options[index];
        if (option) onChange(option.value);
      }}
      style={!isWheel && styles.transparentOverlay}
      itemStyle={styles.wheelItem}
    >
      {options.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View style={style}>
        <View aria-hidden>{anchor}</View>
        {picker}
      </View>
    );
  }

  const closeWheel = () => setIsWheelOpen(false);
  return (
    <View style={style}>
      <TouchTarget
        role="combobox"
        label={label}
        aria-valuetext={selectedLabel}
        disabled={disabled}
        onPress={() => setIsWheelOpen(true)}
      >
        {anchor}
      </TouchTarget>
      <BottomSheet
        visible={isWheelOpen}
        title={label}
        onClose={closeWheel}
        footer={<Button label={t('components.done')} onPress={closeWheel} />}
      >
        {picker}
      </BottomSheet>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderRadius: radii.input,
      borderWidth: 1.5,
      borderColor: colors.surfaceRaised,
      backgroundColor: colors.surfaceRaised,
    },
    invalid: { borderColor: colors.danger },
    texts: { flexGrow: 1, flexShrink: 1 },
    // TalkBack skips a view whose opacity is 0.
    transparentOverlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
    wheelItem: { color: colors.text, fontFamily: fonts.medium },
  });
