import { CommonActions, useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { Task } from '../../db/rows';
import type { RootNavigation, RootStackParamList } from '../../types/navigation';

type RouteTarget = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Opens a task or its project with the stack that browsing there gives, however the user got here. */
export function useParentNavigation({ id: taskId, projectId }: Pick<Task, 'id' | 'projectId'>) {
  const navigation = useNavigation<RootNavigation>();
  const projectPath: RouteTarget[] = [
    { name: 'Projects', params: undefined },
    { name: 'ProjectDetail', params: { projectId } },
  ];

  function resetStack(targets: RouteTarget[]): void {
    const openRoutes = navigation.getState().routes;
    // Reusing an open route's key keeps its screen mounted, with its scroll position.
    const routes = targets.map((target) => ({
      ...target,
      key: openRoutes.find(({ name, params }) => isEqual({ name, params }, target))?.key,
    }));
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }

  return {
    openProject: () => resetStack(projectPath),
    openTask: () => resetStack([...projectPath, { name: 'TaskDetail', params: { taskId } }]),
  };
}
