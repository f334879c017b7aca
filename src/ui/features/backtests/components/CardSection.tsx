import { StyleSheet, View } from 'react-native';
import { AppText } from '@ui/shared/components/AppText';
import { Divider } from '@ui/shared/components/Divider';
import { TrailingContent } from '@ui/shared/components/TrailingContent';
import { spacing } from '@ui/shared/theme';

/** Starts a second part of a Card, with a header like the card's own. */
export function CardSection({ title, caption }: { title: string; caption?: string }) {
  return (
    <>
      <Divider />
      <View style={styles.header}>
        <AppText variant="subheading" role="heading" style={styles.title}>
          {title}
        </AppText>
        <TrailingContent>{caption}</TrailingContent>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
