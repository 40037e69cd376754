import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatStepNumber } from '../../services/entries/stepNumbers';
import { markExcerpt, markMatches, markShortCode } from '../../services/search/markMatches';
import type { EntryMatch } from '../../services/search/searchEntries';
import type { RootNavigation } from '../../types/navigation';
import { AppText } from '../AppText';
import { RingBadge } from '../RingBadge';
import { getNoteExcerpt } from '../timeline/EntrySummary';
import { MarkedText } from './MarkedText';
import { MatchCard } from './MatchCard';

interface EntryMatchCardProps {
  entry: EntryMatch;
  query: string;
  isShortCode: boolean;
}

function MatchedContent({ entry: { matchedText, note }, query, isShortCode }: EntryMatchCardProps) {
  if (matchedText === null) return <MarkedText numberOfLines={3} segments={markExcerpt(note, query)} />;
  return (
    <>
      {isShortCode ? (
        <MarkedText variant="code" segments={markShortCode(matchedText, query)} />
      ) : (
        <MarkedText variant="subheading" segments={markMatches(matchedText, query)} />
      )}
      {note !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {getNoteExcerpt(note)}
        </AppText>
      )}
    </>
  );
}

export const EntryMatchCard = memo(function EntryMatchCard(props: EntryMatchCardProps) {
  const { entry } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const number = formatStepNumber(entry);
  return (
    <MatchCard
      marker={
        <View role="img" aria-label={t('entries.step', { number })}>
          <RingBadge label={number} />
        </View>
      }
      parentNames={[entry.projectName, entry.taskTitle]}
      isArchived={entry.archived}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      <MatchedContent {...props} />
    </MatchCard>
  );
});
