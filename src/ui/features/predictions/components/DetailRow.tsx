import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import type { IconName } from '@ui/shared/components/Icon';
import { IconTile } from '@ui/shared/components/IconTile';
import { DENSE_FONT_SCALE, FontScaleLimit, spacing } from '@ui/shared/theme';

interface DetailRowProps {
  icon: IconName;
  title: string;
  detail: string;
  trailing?: ReactNode;
}

export function DetailRow({ icon, title, detail, trailing }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <FontScaleLimit value={DENSE_FONT_SCALE}>
        <View style={styles.texts}>
          <AppText weight="semibold">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
        {trailing}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
