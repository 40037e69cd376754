import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryFormControl } from '../../hooks/useEntryDraft';
import { useFormField } from '../../hooks/useFormField';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { PartListField } from './PartListField';
import { StorageLocationField } from './StorageLocationField';

/** The entry editor's collapsed section. It opens by itself when one of its fields has an error. */
export function PartsSection({ control }: { control: EntryFormControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'parts' });
  const label = t('parts.location.label');
  const {
    ref,
    value: storageLocation,
    error,
    onChange,
  } = useFormField({ control, name: 'storageLocation', label });
  const [isExpanded, setIsExpanded] = useState(false);
  if ((fieldState.invalid || error) && !isExpanded) setIsExpanded(true);

  const count = field.value.length;
  const summary = compact([count > 0 && t('parts.count', { count }), storageLocation.trim()]).join(' · ');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="construct-outline"
          label={t('parts.section')}
          description={isExpanded ? undefined : summary}
          aria-expanded={isExpanded}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListGroup>
      {isExpanded && (
        <>
          <StorageLocationField ref={ref} value={storageLocation} error={error} onChangeText={onChange} />
          <PartListField control={control} />
        </>
      )}
    </>
  );
}
