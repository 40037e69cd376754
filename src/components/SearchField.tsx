import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The accessible name and default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailingAction={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.fields.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
