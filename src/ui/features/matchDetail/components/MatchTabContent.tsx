import type { Match } from '@data/api/generated/types.gen';
import { AskGuruTab } from '@ui/features/assistant';
import { HeadToHeadTab } from '@ui/features/headToHead';
import { GuruVisionTab } from '@ui/features/predictions';
import type { MatchScreenState } from '../hooks/useMatchScreen';
import { StatsTab } from './StatsTab';

/** Every tab but Ask Guru renders inside the screen's scroll view. */
export function MatchTabContent({ match, screen }: { match: Match; screen: MatchScreenState }) {
  switch (screen.tab) {
    case 'stats':
      return (
        <StatsTab
          match={match}
          query={screen.statsQuery}
          triggerId={screen.triggerId}
          onSelectTab={screen.selectTab}
        />
      );
    case 'guruVision':
      return <GuruVisionTab match={match} onAskGuru={screen.askGuru} />;
    case 'headToHead':
      return <HeadToHeadTab match={match} />;
    case 'askGuru':
      return <AskGuruTab match={match} question={screen.question} />;
  }
}
