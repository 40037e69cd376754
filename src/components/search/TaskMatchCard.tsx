import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { markMatches } from '../../services/search/markMatches';
import type { TaskMatch } from '../../services/search/searchAccount';
import type { RootNavigation } from '../../types/navigation';
import { RingBadge } from '../RingBadge';
import { STATUS_APPEARANCES } from '../tasks/taskAppearance';
import { MarkedText } from './MarkedText';
import { MatchCard } from './MatchCard';
import { MatchExcerpt } from './MatchExcerpt';

export const TaskMatchCard = memo(function TaskMatchCard({
  task,
  query,
}: {
  task: TaskMatch;
  query: string;
}) {
  const navigation = useNavigation<RootNavigation>();
  return (
    <MatchCard
      marker={<RingBadge {...STATUS_APPEARANCES[task.status]} />}
      parentNames={[task.projectName]}
      isArchived={task.archived}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <MarkedText variant="subheading" segments={markMatches(task.title, query)} />
      <MatchExcerpt text={task.notes} query={query} />
    </MatchCard>
  );
});
