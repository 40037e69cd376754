import { groupBy, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { BlankLabelsRow } from '../components/bags/BlankLabelsRow';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { SelectableEntryCard } from '../components/labels/SelectableEntryCard';
import { SelectionBar } from '../components/labels/SelectionBar';
import { TaskSelectionHeader } from '../components/labels/TaskSelectionHeader';
import { ListGroup } from '../components/ListGroup';
import { LoadingScreen } from '../components/LoadingScreen';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { isAwaitingFirstRead, useAccountQuery } from '../hooks/data/useAccountQuery';
import { SELECTION_PRESETS, useEntrySelection } from '../hooks/labels/useEntrySelection';
import { listPrintableEntries, type PrintableEntry } from '../services/labels/entryLabels';
import type { ScreenProps } from '../types/navigation';

function createSections(rows: PrintableEntry[]) {
  const entriesByTask = groupBy(
    rows.map((row) => row.entry),
    (entry) => entry.taskId,
  );
  return uniqBy(rows, ({ task }) => task.id).map(({ task }) => ({
    key: task.id,
    title: task.title,
    data: entriesByTask[task.id] ?? [],
  }));
}

export function LabelSelectionScreen({ navigation, route }: ScreenProps<'LabelSelection'>) {
  const { t } = useTranslation();
  const scope = route.params;
  const query = useAccountQuery(['printableEntries', scope], (account) =>
    listPrintableEntries(account, scope),
  );
  const rows = query.data ?? [];
  const selection = useEntrySelection(rows.map((row) => row.entry));
  const { selectedIds, isEntrySelected, setEntriesSelected } = selection;

  function renderEmptyState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        icon="qr-code-outline"
        title={t('labels.selection.empty.title')}
        message={t('labels.selection.empty.message')}
      />
    );
  }

  if (isAwaitingFirstRead(query))
    return <LoadingScreen title={t('labels.selection.title')} onBack={navigation.goBack} />;
  return (
    <Screen
      title={t('labels.selection.title')}
      onBack={navigation.goBack}
      floating={
        rows.length > 0 && (
          <SelectionBar
            selectedCount={selectedIds.length}
            onContinue={() => navigation.navigate('Label', { entryIds: selectedIds })}
          />
        )
      }
      renderList={(listProps) => (
        <SectionList
          {...listProps}
          sections={createSections(rows)}
          stickySectionHeadersEnabled={false}
          ListEmptyComponent={renderEmptyState()}
          renderSectionHeader={({ section }) => {
            const entryIds = section.data.map((entry) => entry.id);
            const isSelected = entryIds.every(isEntrySelected);
            return (
              <TaskSelectionHeader
                title={section.title}
                isSelected={isSelected}
                onPress={() => setEntriesSelected(entryIds, !isSelected)}
              />
            );
          }}
          renderItem={({ item }) => (
            <SelectableEntryCard
              entry={item}
              isSelected={isEntrySelected(item.id)}
              onChange={setEntriesSelected}
            />
          )}
        />
      )}
    >
      <ListGroup>
        <BlankLabelsRow />
      </ListGroup>
      {rows.length > 0 && (
        <ChipRow>
          {SELECTION_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={t(`labels.selection.presets.${preset}`, { total: selection.idsByPreset[preset].length })}
              isSelected={preset === selection.activePreset}
              onPress={() => selection.selectPreset(preset)}
            />
          ))}
        </ChipRow>
      )}
    </Screen>
  );
}
