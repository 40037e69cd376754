import { omitBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useItemSheet } from '../../hooks/ui/useItemSheet';
import { getHeader, type ImportOptions } from '../../services/csv/previewImport';
import type { CsvTable } from '../../services/csv/readCsvFile';
import { matchColumns } from '../../services/csv/taskColumns';
import { TASK_FIELDS, type TaskField } from '../../services/csv/taskVocabulary';
import { ChoiceSheet } from '../ChoiceSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { SwitchRow } from '../SwitchRow';
import { shortenCell } from './shortenCell';

const MAX_LISTED_COLUMN_COUNT = 200;

interface ColumnChoicesProps {
  table: CsvTable;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ColumnChoices({ table, options, onChange }: ColumnChoicesProps) {
  const { t } = useTranslation();
  const { item: editedField, openSheet, sheetProps } = useItemSheet<TaskField>();
  const { rows, headerIndex } = table;
  const header = getHeader(table);
  const isHeaderCertain = headerIndex === 0 && Object.keys(matchColumns(header)).length > 1;
  const sampleCells = rows[options.hasHeader ? headerIndex + 1 : headerIndex]?.cells ?? [];

  const choices = [
    { value: null, label: t('csv.columns.none') },
    ...header.slice(0, MAX_LISTED_COLUMN_COUNT).map((name, index) => ({
      value: index,
      label: options.hasHeader && name ? shortenCell(name) : t('csv.columns.unnamed', { number: index + 1 }),
      description: shortenCell(sampleCells[index] ?? ''),
    })),
  ];

  function getColumnIndex(field: TaskField): number | null {
    return options.columns[field] ?? null;
  }

  function assignColumn(field: TaskField, columnIndex: number | null): void {
    const otherColumns = omitBy(options.columns, (index) => index === columnIndex);
    onChange({ ...options, columns: { ...otherColumns, [field]: columnIndex ?? undefined } });
  }

  return (
    <>
      <SectionTitle title={t('csv.columns.title')} />
      <ListGroup>
        {!isHeaderCertain && (
          <SwitchRow
            label={t('csv.columns.hasHeader', { rowNumber: rows[headerIndex]?.rowNumber })}
            value={options.hasHeader}
            onChange={(hasHeader) => onChange({ ...options, hasHeader })}
          />
        )}
        {TASK_FIELDS.map((field) => (
          <ListRow
            key={field}
            icon={getColumnIndex(field) === null ? 'remove' : 'checkmark'}
            tone={getColumnIndex(field) === null ? 'neutral' : 'accent'}
            label={t(`tasks.fields.${field}`)}
            value={choices.find((choice) => choice.value === getColumnIndex(field))?.label}
            onPress={() => openSheet(field)}
          />
        ))}
      </ListGroup>
      {editedField && (
        <ChoiceSheet
          {...sheetProps}
          title={t(`tasks.fields.${editedField}`)}
          options={choices}
          value={getColumnIndex(editedField)}
          onChange={(columnIndex) => assignColumn(editedField, columnIndex)}
        />
      )}
    </>
  );
}
