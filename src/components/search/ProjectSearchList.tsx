import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { ProjectListQuery } from '../../hooks/projects/useProjectList';
import {
  useSearchSections,
  type SearchItem,
  type SearchSection,
} from '../../hooks/projects/useSearchSections';
import { useToday } from '../../hooks/time/useToday';
import type { ProjectSummary } from '../../services/projects/projectList';
import { SEARCH_RESULT_LIMIT } from '../../services/search/searchEntries';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { ListSectionHeader } from '../ListSectionHeader';
import { ProjectCard } from '../projects/ProjectCard';
import type { ScreenListProps } from '../ScreenBody';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { EntryMatchCard } from './EntryMatchCard';
import { TaskMatchCard } from './TaskMatchCard';

// About as many as fit below the search field. Each section's header and footer count as cells.
const INITIAL_CELL_COUNTS = { projects: 6, results: 10 };

interface ProjectSearchListProps extends ScreenListProps {
  data: ProjectListQuery['data'];
  ListEmptyComponent: ReactElement;
  onOpenMenu: (project: ProjectSummary) => void;
  onToggleArchived: () => void;
}

/** One list shows the projects and the search results, so the search field in its header keeps the focus. */
export function ProjectSearchList({
  data,
  onOpenMenu,
  onToggleArchived,
  ...listProps
}: ProjectSearchListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { search, sections, expandGroup } = useSearchSections(data);

  function renderItem({ item }: { item: SearchItem }) {
    switch (item.group) {
      case 'projects':
        return <ProjectCard project={item.project} query={search} today={today} onOpenMenu={onOpenMenu} />;
      case 'tasks':
        return <TaskMatchCard task={item.task} query={search} />;
      default:
        return <EntryMatchCard entry={item.entry} query={search} isShortCode={item.group === 'codes'} />;
    }
  }

  function renderSectionHeader({ section: { key, itemCount } }: { section: SearchSection }) {
    if (!data?.results) return null;
    const isLimited = key !== 'projects' && itemCount === SEARCH_RESULT_LIMIT;
    const detail = isLimited ? t('search.newest', { count: itemCount }) : String(itemCount || '');
    return <ListSectionHeader title={t(`search.groups.${key}`)} detail={detail} />;
  }

  function renderSectionFooter({ section }: { section: SearchSection }) {
    if (!data?.results) return null;
    const { hiddenProjectCount } = data.results;
    const isCollapsed = section.data.length < section.itemCount;
    return (
      <View style={!isCollapsed && section.itemCount > 0 && styles.footer}>
        {isCollapsed && (
          <Button
            variant="link"
            label={t('common.showMore')}
            aria-label={t('search.showMoreIn', { group: t(`search.groups.${section.key}`) })}
            onPress={() => expandGroup(section.key)}
          />
        )}
        {section.key === 'projects' && hiddenProjectCount > 0 && (
          <View style={styles.hiddenProjects}>
            <ListGroup>
              <ListRow
                icon={data.appliedOptions.archived ? 'construct-outline' : 'archive-outline'}
                label={t(data.appliedOptions.archived ? 'projects.active' : 'projects.archived')}
                value={t('search.projectCount', { count: hiddenProjectCount })}
                onPress={onToggleArchived}
              />
            </ListGroup>
          </View>
        )}
      </View>
    );
  }

  return (
    <SectionList<SearchItem, SearchSection>
      {...listProps}
      sections={sections}
      renderItem={renderItem}
      renderSectionHeader={renderSectionHeader}
      renderSectionFooter={renderSectionFooter}
      initialNumToRender={data?.results ? INITIAL_CELL_COUNTS.results : INITIAL_CELL_COUNTS.projects}
      stickySectionHeadersEnabled={false}
      refreshControl={<SyncRefreshControl />}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
  hiddenProjects: { paddingBottom: spacing.md },
});
