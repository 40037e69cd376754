import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { NoResultsState } from '../components/NoResultsState';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { Sheet } from '../components/Sheet';
import { TagCard } from '../components/tags/TagCard';
import { TagForm } from '../components/tags/TagForm';
import { useAccountQuery } from '../hooks/useAccountQuery';
import { listTags, searchTags, type TagWithUsage } from '../services/tags/tags';
import type { ScreenProps } from '../types/navigation';

export function TagManagerScreen({ navigation }: ScreenProps<'TagManager'>) {
  const { t } = useTranslation();
  const { data: tags = [], isPending, isError, refetch } = useAccountQuery(['tags'], listTags);
  const [searchText, setSearchText] = useState('');
  const [editedTag, setEditedTag] = useState<TagWithUsage | null>(null);
  const closeSheet = () => setEditedTag(null);

  function renderEmptyState() {
    if (isError) return <ErrorState onRetry={refetch} />;
    if (isPending) return <LoadingState />;
    if (tags.length > 0) return <NoResultsState onClear={() => setSearchText('')} />;
    return (
      <EmptyState icon="pricetags-outline" title={t('tags.empty.title')} message={t('tags.empty.message')} />
    );
  }

  return (
    <Screen
      title={t('tags.title')}
      onBack={navigation.goBack}
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          data={searchTags(tags, searchText)}
          keyExtractor={(tag) => tag.id}
          renderItem={({ item }) => <TagCard tag={item} onPress={() => setEditedTag(item)} />}
          ListEmptyComponent={renderEmptyState()}
        />
      )}
    >
      {tags.length > 0 && (
        <SearchField label={t('tags.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <Sheet isOpen={editedTag !== null} title={t('tags.editTitle')} onClose={closeSheet}>
        {editedTag && <TagForm key={editedTag.id} tag={editedTag} onDone={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
