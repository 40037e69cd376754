import { useTranslation } from 'react-i18next';
import type { ProjectListQuery } from '../../hooks/projects/useProjectList';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import { NoResultsState } from '../NoResultsState';
import { BlankLabelResult } from '../search/BlankLabelResult';

interface ProjectListEmptyStateProps {
  query: ProjectListQuery;
  onClearSearch: () => void;
  onCreate: () => void;
}

export function ProjectListEmptyState({ query, onClearSearch, onCreate }: ProjectListEmptyStateProps) {
  const { t } = useTranslation();
  const syncSummary = useSyncSummary();
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (!query.data || !syncSummary) return <LoadingState />;

  const { archived, search } = query.data.appliedOptions;
  const hasProjects = query.data.totalCount > 0;

  function getTexts(state: 'empty' | 'noActive' | 'noArchived' | 'downloading') {
    return { title: t(`projects.${state}.title`), message: t(`projects.${state}.message`) };
  }

  if (!hasProjects && syncSummary.lastSyncedAt === null) {
    return <EmptyState icon="cloud-download-outline" {...getTexts('downloading')} />;
  }
  if (hasProjects && search.trim()) {
    const noResults = (
      <NoResultsState
        message={t('search.noResults')}
        clearLabel={t('projects.showAll')}
        onClear={onClearSearch}
      />
    );
    return <BlankLabelResult search={search} fallback={noResults} />;
  }
  if (hasProjects && archived)
    return <EmptyState icon="archive-outline" tone="warning" {...getTexts('noArchived')} />;
  return (
    <EmptyState
      icon="construct-outline"
      {...getTexts(hasProjects ? 'noActive' : 'empty')}
      action={{ icon: 'add', label: t('common.create'), onPress: onCreate }}
    />
  );
}
