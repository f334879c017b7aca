import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { HeaderRow } from '@ui/shared/components/HeaderRow';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { spacing, type ColorName } from '@ui/shared/theme';

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function CardHeader(props: HeaderProps & { icon: IconName; iconColor: ColorName }) {
  return (
    <HeaderRow trailing={props.trailing} style={styles.row}>
      <View style={styles.titleGroup}>
        <Icon name={props.icon} color={props.iconColor} />
        <AppText variant="heading" role="heading" style={styles.title}>
          {props.title}
        </AppText>
      </View>
    </HeaderRow>
  );
}

export function FigureHeader({ title, infoButton, trailing }: HeaderProps & { infoButton?: ReactNode }) {
  return (
    <HeaderRow trailing={trailing} style={styles.row}>
      <View style={styles.titleGroup}>
        <AppText variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
        {infoButton}
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', columnGap: spacing.xs },
  titleGroup: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  title: { flexShrink: 1 },
});
