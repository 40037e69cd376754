import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../protocol/limits';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { listStorageLocations, suggestStorageLocations } from '../../services/parts/storageLocations';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { TextField, type TextFieldProps } from '../TextField';

interface StorageLocationFieldProps extends Omit<TextFieldProps, 'label'> {
  onChangeText: (storageLocation: string) => void;
}

/** A text field that suggests the storage locations already in use. */
export function StorageLocationField(textFieldProps: StorageLocationFieldProps) {
  const { t } = useTranslation();
  const knownLocations = useAccountQuery(['storageLocations'], listStorageLocations).data ?? [];
  const suggestions = suggestStorageLocations(textFieldProps.value, knownLocations);
  return (
    <>
      <TextField
        label={t('parts.location.label')}
        placeholder={t('parts.location.placeholder')}
        characterLimit={LIMITS.storageLocationLength}
        autoCorrect={false}
        returnKeyType="done"
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon="cube-outline"
              label={name}
              onPress={() => textFieldProps.onChangeText(name)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
