import { useTranslation } from 'react-i18next';
import { ImportPreviewScreen } from '../components/csv/ImportPreviewScreen';
import { ChooseFileScreen } from '../components/files/ChooseFileScreen';
import { useFileJob } from '../hooks/files/useFileJob';
import { usePickFile } from '../hooks/files/usePickFile';
import { CSV_MIME_TYPES, readCsvFile, type CsvTable } from '../services/csv/readCsvFile';
import type { ScreenProps } from '../types/navigation';

export function TaskImportScreen({ route }: ScreenProps<'TaskImport'>) {
  const { t } = useTranslation();
  const { state, startJob } = useFileJob<CsvTable>();
  const { pickFile, isPicking } = usePickFile(CSV_MIME_TYPES, (file) => startJob(() => readCsvFile(file)));

  if (state.status === 'done') {
    return (
      <ImportPreviewScreen
        projectId={route.params.projectId}
        table={state.result}
        onChooseAnother={pickFile}
      />
    );
  }
  return (
    <ChooseFileScreen
      title={t('csv.title')}
      intro={{ icon: 'list', title: t('csv.intro.title'), message: t('csv.intro.message') }}
      refusal={state.status === 'failed' ? state.message : undefined}
      isLoading={isPicking || state.status === 'running'}
      onChoose={pickFile}
    />
  );
}
