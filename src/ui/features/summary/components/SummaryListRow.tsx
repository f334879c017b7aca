import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Match, SummaryStory } from '@data/api/generated/types.gen';
import type { SummaryListItem } from '@domain/summaryList';
import { MatchListRow, MatchRow } from '@ui/features/matches';
import { AppText } from '@ui/shared/components/AppText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { Divider } from '@ui/shared/components/Divider';
import { SectionHeader } from '@ui/shared/components/SectionHeader';
import { spacing } from '@ui/shared/theme';

interface SummaryListRowProps {
  item: SummaryListItem<Match>;
  onOpenMatch: (matchId: string) => void;
  onExpand: (group: Match['group']) => void;
}

export function SummaryListRow({ item, onOpenMatch, onExpand }: SummaryListRowProps) {
  const { t } = useTranslation();
  switch (item.type) {
    case 'section':
      return <SectionHeader title={t(`summary.sections.${item.group}`)} style={styles.sectionHeader} />;
    case 'story':
      return <StoryCard story={item.story} onOpenMatch={onOpenMatch} />;
    case 'league':
    case 'match':
      return (
        <MatchListRow item={item} freshnessLabel="" alwaysShowsValue={false} onOpenMatch={onOpenMatch} />
      );
    case 'showMore':
      return (
        <Button
          label={t('summary.showMore', { count: item.hiddenCount })}
          variant="neutral"
          size="small"
          style={styles.block}
          onPress={() => onExpand(item.group)}
        />
      );
  }
}

function StoryCard({ story, onOpenMatch }: { story: SummaryStory; onOpenMatch: (matchId: string) => void }) {
  return (
    <Card padded={false} style={styles.block}>
      <View style={styles.storyText}>
        <AppText variant="subheading" role="heading">
          {story.title}
        </AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {story.text}
        </AppText>
      </View>
      <Divider />
      <MatchRow match={story.match} onPress={onOpenMatch} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { minHeight: 38, marginBottom: spacing.xxs, paddingHorizontal: spacing.xl },
  block: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
  storyText: { gap: spacing.xs, paddingVertical: 13, paddingHorizontal: spacing.xl - 1 },
});
