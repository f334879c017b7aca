import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { radii, useTheme } from '@ui/shared/theme';

export function IconEmblem({ icon, size }: { icon: IconName; size: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors.primary }]}>
      <Icon name={icon} size={size / 2} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
