import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import type { TaskDetail } from '../../services/tasks/tasks';
import type { RootNavigation } from '../../types/navigation';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import type { SheetProps } from '../Sheet';

interface TaskMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  detail: TaskDetail;
}

export function TaskMenu({ detail: { task, project }, ...sheetProps }: TaskMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const deleteTask = useConfirmedDeletion('tasks');

  const items: MenuItem[] = [
    {
      icon: 'print-outline',
      label: t('labels.selection.title'),
      onPress: () => navigation.navigate('LabelSelection', { taskId: task.id }),
    },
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

  return <MenuSheet title={task.title} items={items} {...sheetProps} />;
}
