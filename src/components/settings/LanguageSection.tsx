import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../../protocol/languages';
import { useLanguageSetting, type LanguageSetting } from '../../hooks/settings/useLanguageSetting';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import type { ChoiceOption } from '../ChoiceRow';
import { ChoiceSheet } from '../ChoiceSheet';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

export function LanguageSection() {
  const { t } = useTranslation();
  const { language, systemLanguage, setting, saveSetting } = useLanguageSetting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('settings.language.title');
  const systemLabel = t('settings.language.system');
  const options: ChoiceOption<LanguageSetting>[] = [
    { value: 'system', label: systemLabel, description: LANGUAGE_NAMES[systemLanguage] },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <>
      <SectionTitle title={title} />
      <ListGroup>
        <ListRow
          icon="language-outline"
          label={LANGUAGE_NAMES[language]}
          description={setting === 'system' ? systemLabel : undefined}
          aria-label={t('common.fields.labelWithValue', { label: title, value: LANGUAGE_NAMES[language] })}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <ChoiceSheet
        title={title}
        options={options}
        value={setting}
        onChange={saveSetting}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
