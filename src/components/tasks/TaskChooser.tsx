import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { listTaskChoices, TASK_CHOICE_LIMIT } from '../../services/tasks/taskChoices';
import { ErrorState } from '../ErrorState';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { LoadingState } from '../LoadingState';
import { Notice } from '../Notice';
import { RingBadge } from '../RingBadge';
import { SearchField } from '../SearchField';
import { STATUS_APPEARANCES } from './taskAppearance';

export function TaskChooser({ onSelect }: { onSelect: (taskId: string) => void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useAccountQuery(['taskChoices', search], (account) => listTaskChoices(account, search));
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!query.data) return <LoadingState />;

  const isSearchable = search !== '' || query.isPlaceholderData || query.data.length === TASK_CHOICE_LIMIT;
  return (
    <>
      {isSearchable && (
        <SearchField label={t('bags.chooseTask.search')} value={search} onChangeText={setSearch} />
      )}
      {query.data.length === 0 ? (
        <Notice
          tone="neutral"
          message={t(isSearchable ? 'common.noResults.title' : 'bags.chooseTask.empty')}
        />
      ) : (
        <ListGroup>
          {query.data.map((task) => (
            <ListRow
              key={task.id}
              leading={
                task.isRunning ? (
                  <RingBadge icon="timer-outline" />
                ) : (
                  <RingBadge {...STATUS_APPEARANCES[task.status]} />
                )
              }
              label={task.title}
              value={task.isRunning ? t('bags.chooseTask.running') : undefined}
              description={task.projectName}
              onPress={() => onSelect(task.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
