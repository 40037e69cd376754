import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../db/rows';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { useConfirmedDeletion } from '../../hooks/data/useConfirmedDeletion';
import { setProjectArchived } from '../../services/projects/projects';
import { showToast } from '../../stores/toastStore';
import type { RootNavigation } from '../../types/navigation';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { ReportSheet } from '../report/ReportSheet';
import type { SheetProps } from '../Sheet';
import { ProjectFilesMenu } from './ProjectFilesMenu';

interface ProjectMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  project: Pick<Project, 'id' | 'name' | 'archived'>;
}

export function ProjectMenu({ project, ...sheetProps }: ProjectMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const deleteProject = useConfirmedDeletion('projects');
  const [isFilesMenuOpen, setIsFilesMenuOpen] = useState(false);
  const { mutate: setArchived } = useAccountMutation(async (account, archived: boolean) => {
    await setProjectArchived(account, project.id, archived);
    showToast({ message: t(archived ? 'projects.actions.archived' : 'projects.actions.unarchived') });
  });

  const items: MenuItem[] = [
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ProjectForm', { projectId: project.id }),
    },
    {
      icon: 'swap-vertical',
      label: t('reassembly.action'),
      onPress: () => navigation.navigate('Reassembly', { projectId: project.id }),
    },
    {
      icon: 'construct-outline',
      label: t('parts.list.title'),
      onPress: () => navigation.navigate('ProjectParts', { projectId: project.id }),
    },
    { icon: 'document-text-outline', label: t('report.title'), onPress: () => setIsReportOpen(true) },
    {
      icon: 'checkmark-done-outline',
      label: t('bags.check.action'),
      onPress: () => navigation.navigate('BagCheck', { projectId: project.id }),
    },
    {
      icon: 'speedometer-outline',
      label: t('meters.add'),
      onPress: () => navigation.navigate('Meter', { projectId: project.id }),
    },
    {
      icon: 'copy-outline',
      label: t('repeats.again.title'),
      onPress: () => navigation.navigate('ProjectForm', { earlierProjectId: project.id }),
    },
    { icon: 'folder-open-outline', label: t('files.menu'), onPress: () => setIsFilesMenuOpen(true) },
    {
      icon: project.archived ? 'arrow-undo-outline' : 'archive-outline',
      label: t(project.archived ? 'projects.actions.unarchive' : 'projects.actions.archive'),
      onPress: () => setArchived(!project.archived),
    },
    {
      icon: 'trash-outline',
      label: t('projects.delete.action'),
      isDestructive: true,
      onPress: () => deleteProject(project.id, project.name),
    },
  ];

  return (
    <>
      <MenuSheet title={project.name} items={items} {...sheetProps} />
      <ProjectFilesMenu
        project={project}
        isOpen={isFilesMenuOpen}
        onClose={() => setIsFilesMenuOpen(false)}
      />
      <ReportSheet
        scope={{ projectId: project.id }}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
