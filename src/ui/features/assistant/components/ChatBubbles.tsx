import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Card } from '@ui/shared/components/Card';
import { IconTile } from '@ui/shared/components/IconTile';
import { radii, spacing, useIsLargeText, useStyles, type Theme } from '@ui/shared/theme';

const AVATAR_SIZE = 28;
const TAIL_RADIUS = 4;

export function UserBubble({ text }: { text: string }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible aria-label={t('assistant.spokenQuestion', { text })} style={styles.userBubble}>
      <AppText color="onPrimary" weight="medium">
        {text}
      </AppText>
    </View>
  );
}

export function GuruBubble({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.guruRow}>
      {!isLargeText && <IconTile icon="creation" tone="guru" size={AVATAR_SIZE} round />}
      <Card style={styles.guruBubble}>{children}</Card>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    userBubble: {
      alignSelf: 'flex-end',
      maxWidth: '82%',
      paddingVertical: 10,
      paddingHorizontal: 14,
      borderRadius: radii.card,
      borderBottomRightRadius: TAIL_RADIUS,
      backgroundColor: colors.primary,
    },
    guruRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingRight: spacing.xl },
    guruBubble: {
      flex: 1,
      gap: spacing.md,
      paddingVertical: 11,
      paddingHorizontal: 13,
      borderTopLeftRadius: TAIL_RADIUS,
    },
  });
