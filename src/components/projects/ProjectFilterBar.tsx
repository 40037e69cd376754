import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProjectListOptions } from '../../hooks/projects/useProjectList';
import { useAccount } from '../../hooks/useAccount';
import { PROJECT_SORTS } from '../../services/projects/projectList';
import { useProjectListOptions } from '../../stores/projectListStore';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ChoiceSheet } from '../ChoiceSheet';
import { SearchField } from '../SearchField';

export function ProjectFilterBar() {
  const { t } = useTranslation();
  const options = useProjectListOptions(useAccount().userId);
  const updateOptions = useUpdateProjectListOptions();
  const [isSortOpen, setIsSortOpen] = useState(false);

  return (
    <>
      <SearchField
        label={t('projects.search')}
        placeholder={t('search.placeholder')}
        value={options.search}
        onChangeText={(search) => updateOptions({ search })}
      />
      <ChipRow>
        <Chip
          role="radio"
          label={t('projects.active')}
          isSelected={!options.archived}
          onPress={() => updateOptions({ archived: false })}
        />
        <Chip
          role="radio"
          tone="warning"
          label={t('projects.archived')}
          isSelected={options.archived}
          onPress={() => updateOptions({ archived: true })}
        />
        <Chip
          tone="primary"
          label={t(`projects.sort.chips.${options.sort}`)}
          onPress={() => setIsSortOpen(true)}
        />
      </ChipRow>
      <ChoiceSheet
        title={t('projects.sort.title')}
        isOpen={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        options={PROJECT_SORTS.map((value) => ({ value, label: t(`projects.sort.options.${value}`) }))}
        value={options.sort}
        onChange={(sort) => updateOptions({ sort })}
      />
    </>
  );
}
