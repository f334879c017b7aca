import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { TrailingContent } from '@ui/shared/components/TrailingContent';
import { spacing, type ColorName } from '@ui/shared/theme';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function CardHeader(props: HeaderProps & { icon: IconName; iconColor: ColorName }) {
  return (
    <View style={styles.row}>
      <View style={styles.titleGroup}>
        <Icon name={props.icon} color={props.iconColor} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {props.title}
        </AppText>
      </View>
      <TrailingContent>{props.trailing}</TrailingContent>
    </View>
  );
}

export function FigureHeader({ title, infoButton, trailing }: HeaderProps & { infoButton?: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.titleGroup}>
        <AppText variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {infoButton}
      </View>
      <TrailingContent>{trailing}</TrailingContent>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  title: { flexShrink: 1 },
});
