import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Project } from '../../db/rows';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { useBackup } from '../../hooks/files/useBackup';
import { useServices } from '../../hooks/useServices';
import { exportTasks } from '../../services/csv/exportTasks';
import { shareCsv } from '../../services/csv/shareCsv';
import type { RootNavigation } from '../../types/navigation';
import { BackupSheet } from '../backup/BackupSheet';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import type { SheetProps } from '../Sheet';

interface ProjectFilesMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  project: Pick<Project, 'id' | 'name'>;
}

export function ProjectFilesMenu({ project, ...sheetProps }: ProjectFilesMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const services = useServices();
  const backupJob = useBackup(project.id);
  const { mutate: shareTasks } = useAccountMutation(async (account) =>
    shareCsv(services, `${project.name}.csv`, await exportTasks(account, project.id)),
  );

  const items: MenuItem[] = [
    {
      icon: 'download-outline',
      label: t('csv.import'),
      onPress: () => navigation.navigate('TaskImport', { projectId: project.id }),
    },
    { icon: 'share-outline', label: t('csv.export'), onPress: shareTasks },
    { icon: 'save-outline', label: t('backup.project'), onPress: backupJob.startBackup },
  ];

  return (
    <>
      <MenuSheet title={t('files.menu')} items={items} {...sheetProps} />
      <BackupSheet job={backupJob} />
    </>
  );
}
