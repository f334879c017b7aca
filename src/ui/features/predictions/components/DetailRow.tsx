import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import type { IconName } from '@ui/shared/components/Icon';
import { IconTile } from '@ui/shared/components/IconTile';
import { spacing, useIsLargeText } from '@ui/shared/theme';

interface DetailRowProps {
  icon: IconName;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

export function DetailRow({ icon, title, detail, trailing }: DetailRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={!isLargeText && styles.row}>
      {!isLargeText && <IconTile icon={icon} />}
      <View style={!isLargeText && styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
