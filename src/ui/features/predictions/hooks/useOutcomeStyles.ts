import { useTranslation } from 'react-i18next';
import type { Match, Outcome } from '@data/api/generated/types.gen';
import { useSeriesColors, useTheme } from '@ui/shared/theme';

interface OutcomeStyle {
  name: string;
  code: string;
  /** For use inside a sentence: "a draw" or "a win for Arsenal". */
  phrase: string;
  color: string;
}

/** The wording and the series colour of each outcome of `match`. */
export function useOutcomeStyles({ homeTeam, awayTeam }: Match): Record<Outcome, OutcomeStyle> {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const series = useSeriesColors(homeTeam.primaryColor, awayTeam.primaryColor);
  const createTeamStyle = ({ name, code }: Match['homeTeam'], color: string) => ({
    name,
    code,
    phrase: t('predictions.result.team', { team: name }),
    color,
  });
  const draw = t('predictions.draw');
  return {
    home: createTeamStyle(homeTeam, series.home),
    draw: { name: draw, code: draw, phrase: t('predictions.result.draw'), color: colors.seriesNeutral },
    away: createTeamStyle(awayTeam, series.away),
  };
}
