import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { FloatingAddButton } from '../components/FloatingAddButton';
import { IconButton } from '../components/IconButton';
import { ProjectCard } from '../components/projects/ProjectCard';
import { ProjectFilterBar } from '../components/projects/ProjectFilterBar';
import { ProjectListEmptyState } from '../components/projects/ProjectListEmptyState';
import { ProjectMenu } from '../components/projects/ProjectMenu';
import { Screen } from '../components/Screen';
import { SyncBanner } from '../components/sync/SyncBanner';
import { SyncRefreshControl } from '../components/sync/SyncRefreshControl';
import { RunningTimerBar } from '../components/time/RunningTimerBar';
import { useItemSheet } from '../hooks/useItemSheet';
import { useProjectList } from '../hooks/useProjectList';
import { useSettingsBadgeCount } from '../hooks/useSyncSummary';
import { useToday } from '../hooks/useToday';
import type { ProjectSummary } from '../services/projects/projectList';
import type { ScreenProps } from '../types/navigation';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { query, options, updateOptions } = useProjectList();
  const badgeCount = useSettingsBadgeCount();
  const menu = useItemSheet<ProjectSummary>();
  const openNewProject = () => navigation.navigate('ProjectForm', {});

  return (
    <Screen
      title={t('projects.title')}
      headerLeft={
        <IconButton
          icon="settings-outline"
          label={t('projects.settings', { count: badgeCount })}
          badgeCount={badgeCount}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerRight={
        <IconButton
          variant="accent"
          icon="scan"
          label={t('projects.scan')}
          onPress={() => navigation.navigate('Scanner')}
        />
      }
      floating={
        <>
          <RunningTimerBar />
          <FloatingAddButton label={t('projects.add')} onPress={openNewProject} />
        </>
      }
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          data={query.data?.projects}
          renderItem={({ item }) => <ProjectCard project={item} today={today} onOpenMenu={menu.openSheet} />}
          refreshControl={<SyncRefreshControl />}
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
      {!!query.data?.totalCount && <ProjectFilterBar options={options} onChange={updateOptions} />}
      {menu.item && <ProjectMenu project={menu.item} {...menu.sheetProps} />}
    </Screen>
  );
}
