import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { Icon } from '../components/Icon';
import { LoadingScreen } from '../components/LoadingScreen';
import { LoadingState } from '../components/LoadingState';
import { ProjectPartRow } from '../components/parts/ProjectPartRow';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { isAwaitingFirstRead, useAccountQuery } from '../hooks/data/useAccountQuery';
import { listProjectParts } from '../services/parts/partQueries';
import { spacing } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function ProjectPartsScreen({ navigation, route }: ScreenProps<'ProjectParts'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const query = useAccountQuery(['projectParts', projectId], (account) =>
    listProjectParts(account, projectId),
  );
  const sections = query.data?.map(({ storageLocation, items }) => ({ storageLocation, data: items })) ?? [];
  const openEntry = useLatestCallback((entryId: string) => navigation.navigate('EntryDetail', { entryId }));

  function renderEmptyState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (!query.data) return <LoadingState />;
    return (
      <EmptyState
        icon="construct-outline"
        title={t('parts.list.emptyTitle')}
        message={t('parts.list.emptyMessage')}
      />
    );
  }

  if (isAwaitingFirstRead(query))
    return <LoadingScreen title={t('parts.list.title')} onBack={navigation.goBack} />;
  return (
    <Screen
      title={t('parts.list.title')}
      onBack={navigation.goBack}
      renderList={(listProps) => (
        <SectionList
          {...listProps}
          sections={sections}
          keyExtractor={({ part, entry }) => part?.id ?? entry.id}
          stickySectionHeadersEnabled={false}
          ListEmptyComponent={renderEmptyState()}
          renderSectionHeader={({ section }) => {
            const color = section.storageLocation ? 'accent' : 'muted';
            return (
              <Row style={[styles.heading, section !== sections[0] && styles.laterHeading]}>
                <Icon name="cube-outline" size={20} color={color} />
                <AppText role="heading" variant="subheading" color={color}>
                  {section.storageLocation || t('parts.location.none')}
                </AppText>
              </Row>
            );
          }}
          renderItem={({ item }) => <ProjectPartRow {...item} onOpen={openEntry} />}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.xl },
});
