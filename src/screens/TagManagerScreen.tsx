import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingScreen } from '../components/LoadingScreen';
import { LoadingState } from '../components/LoadingState';
import { NoResultsState } from '../components/NoResultsState';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { TagCard } from '../components/tags/TagCard';
import { TagSheet } from '../components/tags/TagSheet';
import { isAwaitingFirstRead, useAccountQuery } from '../hooks/data/useAccountQuery';
import { useItemSheet } from '../hooks/ui/useItemSheet';
import { listTags, searchTags, type TagWithUsage } from '../services/tags/tags';
import type { ScreenProps } from '../types/navigation';

export function TagManagerScreen({ navigation }: ScreenProps<'TagManager'>) {
  const { t } = useTranslation();
  const query = useAccountQuery(['tags'], listTags);
  const tags = query.data ?? [];
  const [searchText, setSearchText] = useState('');
  const editor = useItemSheet<TagWithUsage>();

  function renderEmptyState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    if (tags.length > 0) return <NoResultsState onClear={() => setSearchText('')} />;
    return (
      <EmptyState icon="pricetags-outline" title={t('tags.empty.title')} message={t('tags.empty.message')} />
    );
  }

  if (isAwaitingFirstRead(query)) return <LoadingScreen title={t('tags.title')} onBack={navigation.goBack} />;
  return (
    <Screen
      title={t('tags.title')}
      onBack={navigation.goBack}
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          data={searchTags(tags, searchText)}
          keyExtractor={(tag) => tag.id}
          renderItem={({ item }) => <TagCard tag={item} onPress={() => editor.openSheet(item)} />}
          ListEmptyComponent={renderEmptyState()}
        />
      )}
    >
      {tags.length > 0 && (
        <SearchField label={t('tags.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {editor.item && <TagSheet key={editor.item.id} tag={editor.item} {...editor.sheetProps} />}
    </Screen>
  );
}
