import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROJECT_SORTS, type ProjectListOptions } from '../../services/projects/projectList';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { ChoiceSheet } from '../ChoiceSheet';
import { SearchField } from '../SearchField';

interface ProjectFilterBarProps {
  options: ProjectListOptions;
  onChange: (changes: Partial<ProjectListOptions>) => void;
}

export function ProjectFilterBar({ options, onChange }: ProjectFilterBarProps) {
  const { t } = useTranslation();
  const [isSortOpen, setIsSortOpen] = useState(false);

  return (
    <>
      <SearchField
        label={t('projects.search')}
        placeholder={t('search.placeholder')}
        value={options.search}
        onChangeText={(search) => onChange({ search })}
      />
      <ChipRow>
        <Chip
          role="radio"
          label={t('projects.active')}
          isSelected={!options.archived}
          onPress={() => onChange({ archived: false })}
        />
        <Chip
          role="radio"
          tone="warning"
          label={t('projects.archived')}
          isSelected={options.archived}
          onPress={() => onChange({ archived: true })}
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
        onChange={(sort) => onChange({ sort })}
      />
    </>
  );
}
