import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../hooks/data/useConfirmedDeletion';
import type { TaskDetail } from '../../services/tasks/tasks';
import type { RootNavigation } from '../../types/navigation';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import { ReportSheet } from '../report/ReportSheet';
import type { SheetProps } from '../Sheet';

interface TaskMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  detail: TaskDetail;
}

export function TaskMenu({ detail: { task, project }, ...sheetProps }: TaskMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const deleteTask = useConfirmedDeletion('tasks');

  const items: MenuItem[] = [
    {
      icon: 'print-outline',
      label: t('labels.selection.title'),
      onPress: () => navigation.navigate('LabelSelection', { taskId: task.id }),
    },
    { icon: 'document-text-outline', label: t('report.title'), onPress: () => setIsReportOpen(true) },
    {
      icon: 'folder-open-outline',
      label: t('tasks.openProject'),
      description: project.name,
      onPress: () => navigation.popTo('ProjectDetail', { projectId: project.id }),
    },
    {
      icon: 'trash-outline',
      label: t('tasks.delete.action'),
      isDestructive: true,
      onPress: () => deleteTask(task.id, task.title),
    },
  ];

  return (
    <>
      <MenuSheet title={task.title} items={items} {...sheetProps} />
      <ReportSheet
        scope={{ projectId: project.id, taskId: task.id }}
        isOpen={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </>
  );
}
