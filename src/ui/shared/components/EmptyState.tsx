import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { spacing, toneColors, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const PITCH_WIDTH = 196;
const PITCH_HEIGHT = 108;
const PITCH_LINES =
  'M98 1v19M98 88v19M1 26h31v56H1M1 42h12v24H1M32 44a12 12 0 0 1 0 20M195 26h-31v56h31M195 42h-12v24h12M164 44a12 12 0 0 0 0 20';

function PitchIllustration({ icon, tone }: { icon: IconName; tone: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } =
    tone === 'primary' ? ({ foreground: 'onPrimary', background: 'primary' } as const) : toneColors[tone];
  return (
    <View aria-hidden style={styles.pitch}>
      <Svg width={PITCH_WIDTH} height={PITCH_HEIGHT}>
        <Rect x={1} y={1} width={194} height={106} rx={12} fill={colors.surface} />
        <G fill="none" stroke={colors.outline} strokeOpacity={0.5} strokeWidth={1.5}>
          <Rect x={1} y={1} width={194} height={106} rx={12} />
          <Path d={PITCH_LINES} />
          <Circle cx={98} cy={54} r={34} />
        </G>
        <Circle cx={98} cy={54} r={26} fill={colors[background]} />
      </Svg>
      <View style={styles.pitchIcon}>
        <Icon name={icon} size={28} color={foreground} />
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  actionLabel?: string;
  actionIcon?: IconName;
  onAction?: () => void;
  /** A secondary action, below the button. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState(props: EmptyStateProps) {
  const {
    icon,
    title,
    message,
    tone = 'primary',
    actionLabel,
    actionIcon,
    onAction,
    children,
    style,
  } = props;
  return (
    <View style={[styles.container, style]}>
      <PitchIllustration icon={icon} tone={tone} />
      <AppText variant="figure" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.message}>
        {message}
      </AppText>
      {actionLabel !== undefined && onAction && (
        <Button label={actionLabel} icon={actionIcon} style={styles.action} onPress={onAction} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  pitch: { marginBottom: spacing.md },
  pitchIcon: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  message: { maxWidth: 320 },
  action: { minWidth: PITCH_WIDTH, marginTop: spacing.lg },
});
