import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/Chip';
import { DueButton } from '../components/due/DueButton';
import { FloatingAddButton } from '../components/FloatingAddButton';
import { IconButton } from '../components/IconButton';
import { LoadingScreen } from '../components/LoadingScreen';
import { ProjectFilterBar } from '../components/projects/ProjectFilterBar';
import { ProjectListEmptyState } from '../components/projects/ProjectListEmptyState';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { Screen } from '../components/Screen';
import { ProjectSearchList } from '../components/search/ProjectSearchList';
import { SettingsButton } from '../components/settings/SettingsButton';
import { SyncBanner } from '../components/sync/SyncBanner';
import { RunningTimerBar } from '../components/time/RunningTimerBar';
import { isAwaitingFirstRead } from '../hooks/data/useAccountQuery';
import { useItemSheet } from '../hooks/ui/useItemSheet';
import {
  useProjectList,
  useUpdateProjectListOptions,
  type ProjectListQuery,
} from '../hooks/projects/useProjectList';
import type { ProjectSummary } from '../services/projects/projectList';
import type { ScreenProps } from '../types/navigation';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const query = useProjectList();
  if (isAwaitingFirstRead(query)) return <LoadingScreen />;
  return (
    <LoadedProjects
      navigation={navigation}
      data={query.data}
      isError={query.isError}
      refetch={query.refetch}
    />
  );
}

type LoadedProjectsProps = ProjectListQuery & Pick<ScreenProps<'Projects'>, 'navigation'>;

/** Memoized, so that a keystroke renders only the filter bar until its results arrive. */
const LoadedProjects = memo(function LoadedProjects({ navigation, ...query }: LoadedProjectsProps) {
  const { t } = useTranslation();
  const updateOptions = useUpdateProjectListOptions();
  const menu = useItemSheet<ProjectSummary>();
  const openNewProject = () => navigation.navigate('ProjectForm', {});

  return (
    <Screen
      title={t('projects.title')}
      titleAction={
        <Chip
          icon="stats-chart"
          label={t('timeOverview.title')}
          onPress={() => navigation.navigate('TimeOverview')}
        />
      }
      headerLeft={<SettingsButton />}
      headerRight={
        <>
          <DueButton />
          <IconButton
            variant="accent"
            icon="scan"
            label={t('projects.scan')}
            onPress={() => navigation.navigate('Scanner')}
          />
        </>
      }
      floating={
        <>
          <RunningTimerBar />
          <FloatingAddButton label={t('projects.add')} onPress={openNewProject} />
        </>
      }
      renderList={(listProps) => (
        <ProjectSearchList
          {...listProps}
          data={query.data}
          onOpenMenu={menu.openSheet}
          onToggleArchived={() => updateOptions({ archived: !query.data?.appliedOptions.archived })}
          ListEmptyComponent={
            <ProjectListEmptyState
              query={query}
              onClearSearch={() => updateOptions({ search: '' })}
              onCreate={openNewProject}
            />
          }
        />
      )}
    >
      <SyncBanner />
      {!!query.data?.totalCount && <ProjectFilterBar />}
      {menu.item && <ProjectMenu project={menu.item} {...menu.sheetProps} />}
    </Screen>
  );
});
