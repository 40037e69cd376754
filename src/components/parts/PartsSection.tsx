import { compact } from 'es-toolkit';
import { memo, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EntryFormControl } from '../../hooks/entries/useEntryDraft';
import { useFormField } from '../../hooks/forms/useFormField';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { PartListField } from './PartListField';
import { StorageLocationField } from './StorageLocationField';

interface PartsSectionProps {
  control: EntryFormControl;
  /** `offset` is the section's distance from the top of its parent. */
  onExpand: (offset: number) => void;
}

/** The entry editor's collapsed section. It opens by itself when one of its fields has an error. */
export const PartsSection = memo(function PartsSection({ control, onExpand }: PartsSectionProps) {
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
  const offsetRef = useRef(0);
  if ((fieldState.invalid || error) && !isExpanded) setIsExpanded(true);

  function toggleSection(): void {
    if (!isExpanded) onExpand(offsetRef.current);
    setIsExpanded(!isExpanded);
  }

  const count = field.value.length;
  const summary = compact([count > 0 && t('parts.count', { count }), storageLocation.trim()]).join(' · ');
  return (
    <>
      <View onLayout={(event) => (offsetRef.current = event.nativeEvent.layout.y)}>
        <ListGroup>
          <ListRow
            icon="construct-outline"
            label={t('parts.section')}
            description={isExpanded ? undefined : summary}
            aria-expanded={isExpanded}
            trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
            onPress={toggleSection}
          />
        </ListGroup>
      </View>
      {isExpanded && (
        <>
          <StorageLocationField ref={ref} value={storageLocation} error={error} onChangeText={onChange} />
          <PartListField control={control} />
        </>
      )}
    </>
  );
});
