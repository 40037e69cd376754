import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../protocol/limits';
import type { EntryFormControl } from '../../hooks/entries/useEntryDraft';
import { useFormField } from '../../hooks/forms/useFormField';
import { addTagByName, isTagNameTooLong, splitTagNames, suggestTags } from '../../services/tags/draftTags';
import type { TagWithUsage } from '../../services/tags/tags';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { Field } from '../Field';
import { ChipInput } from './ChipInput';

export const TagField = memo(function TagField({
  control,
  knownTags,
}: {
  control: EntryFormControl;
  knownTags: TagWithUsage[];
}) {
  const { t } = useTranslation();
  const label = t('tags.title');
  const { value: tags, onChange: setTags } = useFormField({ control, name: 'tags', label });
  const { ref, value: text, onChange: setText } = useFormField({ control, name: 'typedTagName', label });

  const isTooLong = isTagNameTooLong(text);
  const error = isTooLong
    ? t('validation.maxLength', { field: t('tags.input.name'), count: LIMITS.tagNameLength })
    : undefined;
  const suggestions = suggestTags(tags, text, knownTags);
  const typedTag = addTagByName(tags, text, knownTags)[tags.length];
  const canCreateTag = !isTooLong && typedTag?.id === null;

  function addTag(name: string): void {
    setTags(addTagByName(tags, name, knownTags));
    setText('');
  }

  function changeText(nextText: string): void {
    const { completeNames, remainingText } = splitTagNames(nextText);
    if (completeNames.length > 0)
      setTags(
        completeNames.reduce((selectedTags, name) => addTagByName(selectedTags, name, knownTags), tags),
      );
    setText(remainingText);
  }

  return (
    <Field label={label} error={error}>
      <ChipInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error}
        placeholder={t('tags.input.placeholder')}
        value={text}
        isInvalid={isTooLong}
        onChangeText={changeText}
        onSubmitEditing={() => !isTooLong && addTag(text)}
      >
        {tags.map((tag) => (
          <Chip
            key={tag.id ?? tag.name}
            isSelected
            label={tag.name}
            aria-label={t('tags.input.remove', { name: tag.name })}
            hexColor={tag.color}
            trailingIcon="close"
            onPress={() => setTags(tags.filter((otherTag) => otherTag !== tag))}
          />
        ))}
      </ChipInput>
      {(suggestions.length > 0 || canCreateTag) && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip
              key={tag.id}
              label={tag.name}
              aria-label={t('tags.input.add', { name: tag.name })}
              hexColor={tag.color}
              onPress={() => addTag(tag.name)}
            />
          ))}
          {canCreateTag && (
            <Chip
              icon="add"
              label={t('tags.input.create', { name: typedTag.name })}
              onPress={() => addTag(text)}
            />
          )}
        </ChipRow>
      )}
    </Field>
  );
});
