import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TouchTarget } from '@ui/shared/components/TouchTarget';
import { AppText } from '@ui/shared/components/AppText';
import { IconButton } from '@ui/shared/components/IconButton';
import { Logo } from '@ui/shared/components/Logo';
import { FLOATING_SHADOW, radii, spacing, type Theme, useStyles } from '@ui/shared/theme';
import type { FakePush } from './push';
import { useServerPush } from './useServerPush';

/** Shows a push from the dev server in place of the system's notification banner. */
export function PushBanner({ apiUrl, push }: { apiUrl: string; push: FakePush }) {
  const styles = useStyles(createStyles);
  const { serverPush, dismiss } = useServerPush(apiUrl, push);
  if (!serverPush) return null;

  const { title, body, matchId, triggerId } = serverPush;
  function openPush() {
    dismiss();
    push.emitTap({ matchId, triggerId });
  }

  return (
    <SafeAreaView edges={['top']} style={styles.host}>
      <View style={styles.banner}>
        <TouchTarget
          role="button"
          label={`Notification: ${title}. ${body}`}
          onPress={openPush}
          style={styles.content}
        >
          <Logo size={38} />
          <View style={styles.text}>
            <AppText weight="semibold">{title}</AppText>
            <AppText color="textSecondary" numberOfLines={4}>
              {body}
            </AppText>
          </View>
        </TouchTarget>
        <IconButton icon="close" label="Dismiss notification" onPress={dismiss} />
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    host: { position: 'absolute', top: spacing.xs, left: spacing.md, right: spacing.md },
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.sheet,
      backgroundColor: colors.surfaceRaised,
      boxShadow: FLOATING_SHADOW,
    },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
    text: { flex: 1 },
  });
