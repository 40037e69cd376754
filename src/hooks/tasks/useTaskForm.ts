import { useEffect } from 'react';
import type { Task } from '../../db/rows';
import { createTaskEditorSchema, getTaskEditorInput } from '../../services/repeats/repeatForm';
import { useMeter } from '../projects/useMeter';
import { useToday } from '../time/useToday';
import { useValidatedForm } from '../forms/useValidatedForm';

export type TaskEditorControl = ReturnType<typeof useTaskForm>['form']['control'];

export function useTaskForm(projectId: string, task: Task | undefined) {
  const today = useToday();
  const meterUnit = useMeter(projectId).data?.project.meterUnit ?? null;
  const hasMeter = meterUnit !== null;
  const form = useValidatedForm(createTaskEditorSchema({ task, hasMeter, today }), getTaskEditorInput(task));
  const { clearErrors } = form;

  // The first reading is typed on another screen, which does not revalidate this form.
  useEffect(() => {
    if (hasMeter) clearErrors('repeat.meterInterval');
  }, [hasMeter, clearErrors]);

  return { form, meterUnit };
}
