import { useTranslation } from 'react-i18next';
import type { Match } from '@data/api/generated/types.gen';
import { formatTime } from '@ui/shared/format/dates';
import { formatMinute } from '@ui/shared/format/matchClock';
import { useIsOffline } from '@ui/shared/hooks/useIsOffline';
import type { Tone } from '@ui/shared/theme';

export interface MatchStatusText {
  /** Short, and empty before kickoff. */
  label: string;
  spokenLabel: string;
  tone: Tone;
  /** True when the match will not reach, or did not report, a result. */
  isInterrupted?: boolean;
}

export function hasKickedOff({ status }: Match): boolean {
  return status !== 'scheduled' && status !== 'postponed';
}

export function useMatchStatus(match: Match): MatchStatusText {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, minute } = match;

  if (status === 'scheduled') {
    return {
      label: '',
      spokenLabel: t('matches.spoken.kickoff', { time: formatTime(match.kickoff) }),
      tone: 'neutral',
    };
  }
  if (status === 'finished') {
    return {
      label: t('matches.status.finished'),
      spokenLabel: t('matches.spoken.finished'),
      tone: 'neutral',
    };
  }
  if (match.group !== 'live') {
    const label = t(
      `matches.status.${status === 'postponed' || status === 'abandoned' ? status : 'unconfirmed'}`,
    );
    return { label, spokenLabel: label, tone: 'neutral', isInterrupted: true };
  }

  const onlineTone = match.isDataDelayed ? 'warning' : 'primary';
  const tone = isOffline ? 'neutral' : onlineTone;
  if (status === 'ht') return { label: t('matches.status.ht'), spokenLabel: t('matches.spoken.ht'), tone };
  if (minute === null)
    return { label: t('matches.status.live'), spokenLabel: t('matches.status.live'), tone };
  return {
    label: formatMinute(minute, match.addedMinute),
    spokenLabel: t('matches.spoken.minute', { minute }),
    tone,
  };
}
