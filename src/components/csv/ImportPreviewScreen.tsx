import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { previewImport, suggestImportOptions, type RowProblem } from '../../services/csv/previewImport';
import type { CsvTable } from '../../services/csv/readCsvFile';
import { createTasks, type TaskFormValues } from '../../services/tasks/tasks';
import { showToast } from '../../stores/toastStore';
import { Button } from '../Button';
import { ChosenFileCard } from '../files/ChosenFileCard';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { ColumnChoices } from './ColumnChoices';
import { DateOrderChoice } from './DateOrderChoice';
import { ImportedTaskCard } from './ImportedTaskCard';
import { ProblemCard } from './ProblemCard';

interface ImportPreviewScreenProps {
  projectId: string;
  table: CsvTable;
  onChooseAnother: () => void;
}

function renderItem({ item }: { item: TaskFormValues | RowProblem }) {
  return 'rowNumber' in item ? <ProblemCard problem={item} /> : <ImportedTaskCard task={item} />;
}

export function ImportPreviewScreen({ projectId, table, onChooseAnother }: ImportPreviewScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [options, setOptions] = useState(() => suggestImportOptions(table));
  const preview = useMemo(() => previewImport(table, options), [table, options]);
  const { tasks, problems, dateAmbiguity, canImport } = preview;
  const hasProblems = problems.length > 0;
  const items = hasProblems ? problems : tasks;

  const {
    mutate: importTasks,
    isPending,
    isSuccess,
  } = useAccountMutation(async (account) => {
    await createTasks(account, projectId, tasks);
    showToast({ message: t('csv.imported', { count: tasks.length }) });
  });

  function getBlockingMessage(): string | null {
    if (options.columns.title === undefined) return t('csv.columns.titleNeeded');
    if (hasProblems) return t('csv.problems.summary', { count: problems.length });
    return tasks.length === 0 ? t('csv.refused.empty', { fileName: table.fileName }) : null;
  }
  const blockingMessage = getBlockingMessage();

  return (
    <Screen
      title={t('csv.title')}
      onBack={navigation.goBack}
      renderList={(listProps) => <FlatList {...listProps} data={items} renderItem={renderItem} />}
      footer={
        <Button
          label={canImport ? t('csv.submit', { count: tasks.length }) : t('csv.title')}
          disabled={!canImport}
          isLoading={isPending || isSuccess}
          onPress={() => importTasks(undefined, { onSuccess: () => navigation.goBack() })}
        />
      }
    >
      <ChosenFileCard
        icon="document-text-outline"
        fileName={table.fileName}
        onChooseAnother={onChooseAnother}
      />
      {blockingMessage && <Notice tone={hasProblems ? 'danger' : 'warning'} message={blockingMessage} />}
      {dateAmbiguity && (
        <DateOrderChoice
          ambiguity={dateAmbiguity}
          value={options.dateOrder}
          onChange={(dateOrder) => setOptions({ ...options, dateOrder })}
        />
      )}
      <ColumnChoices table={table} options={options} onChange={setOptions} />
      {items.length > 0 && <SectionTitle title={t(hasProblems ? 'csv.problems.title' : 'csv.preview')} />}
    </Screen>
  );
}
