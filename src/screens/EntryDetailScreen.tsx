import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { EntryBags } from '../components/bags/EntryBags';
import { Card } from '../components/Card';
import { Breadcrumb } from '../components/entries/Breadcrumb';
import { EntryFooter } from '../components/entries/EntryFooter';
import { EntryPhotos } from '../components/entries/EntryPhotos';
import { EntryTimes } from '../components/entries/EntryTimes';
import { ShortCodeChip } from '../components/entries/ShortCodeChip';
import { StoredDraftNotice } from '../components/entries/StoredDraftNotice';
import { IconButton } from '../components/IconButton';
import { PartList } from '../components/parts/PartList';
import { RefitStatus } from '../components/reassembly/RefitStatus';
import { RecordLoader } from '../components/RecordLoader';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { TextConflictNotice } from '../components/sync/TextConflictNotice';
import { TagBadges } from '../components/tags/TagBadges';
import { useDeleteWithUndo } from '../hooks/data/useDeleteWithUndo';
import { useEntryDetail } from '../hooks/entries/useEntryDetail';
import type { EntryDetail } from '../services/entries/entryQueries';
import { formatStepNumber } from '../services/entries/stepNumbers';
import { requestConfirmation } from '../stores/confirmationStore';
import type { ScreenProps } from '../types/navigation';

export function EntryDetailScreen({ navigation, route }: ScreenProps<'EntryDetail'>) {
  const query = useEntryDetail(route.params.entryId);
  return (
    <RecordLoader query={query} subject="entries" keepsPreviousRecord>
      {(detail) => <LoadedEntry key={detail.entry.id} navigation={navigation} {...detail} />}
    </RecordLoader>
  );
}

type LoadedEntryProps = EntryDetail & Pick<ScreenProps<'EntryDetail'>, 'navigation'>;

function LoadedEntry({ navigation, entry, task, project, previousEntry, nextEntry }: LoadedEntryProps) {
  const { t } = useTranslation();
  const deleteRecord = useDeleteWithUndo();
  const target = { taskId: task.id, entryId: entry.id };
  const number = formatStepNumber(entry);

  function openEditor(): void {
    navigation.navigate('EntryEditor', target);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('entries.delete.title', { number }),
      message: t('entries.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the "deleted" state from showing during the transition.
    navigation.goBack();
    await deleteRecord('entries', entry.id);
  }

  return (
    <Screen
      onBack={navigation.goBack}
      headerRight={
        <>
          <IconButton icon="create-outline" label={t('common.edit')} onPress={openEditor} />
          <IconButton icon="trash-outline" label={t('common.delete')} onPress={confirmDeletion} />
        </>
      }
      footer={
        <EntryFooter
          previousEntry={previousEntry}
          nextEntry={nextEntry}
          onOpenEntry={(entryId) => navigation.setParams({ entryId })}
          onOpenLabel={() => navigation.navigate('Label', { entryId: entry.id })}
        />
      }
    >
      <Breadcrumb project={project} task={task} />
      <Row wrap justify="space-between">
        <AppText role="heading" variant="title">
          {t('entries.step', { number })}
        </AppText>
        <ShortCodeChip shortCode={entry.shortCode} />
      </Row>
      <RefitStatus entryId={entry.id} />
      <StoredDraftNotice target={target} onContinue={openEditor} />
      <EntryPhotos entry={entry} />
      {entry.note !== '' && <AppText selectable>{entry.note}</AppText>}
      <TextConflictNotice recordId={entry.id} />
      <TagBadges tags={entry.tags} storageLocation={entry.storageLocation} />
      {entry.parts.length > 0 && (
        <Card>
          <PartList parts={entry.parts} />
        </Card>
      )}
      <EntryBags bags={entry.bags} />
      <EntryTimes entry={entry} />
    </Screen>
  );
}
