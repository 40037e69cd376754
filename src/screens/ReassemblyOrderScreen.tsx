import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import type { MenuItem } from '../components/MenuSheet';
import { describeStep } from '../components/reassembly/describeStep';
import { ReassemblyProgress } from '../components/reassembly/ReassemblyProgress';
import { StepMenu } from '../components/reassembly/StepMenu';
import { StepRow } from '../components/reassembly/StepRow';
import { RecordLoader } from '../components/RecordLoader';
import { ReorderableList } from '../components/ReorderableList';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { DragHandle } from '../components/tasks/DragHandle';
import { useAccountMutation } from '../hooks/data/useAccountMutation';
import { useItemOrder } from '../hooks/ui/useItemOrder';
import { useItemSheet } from '../hooks/ui/useItemSheet';
import { useKeepAwakeWhileFocused } from '../hooks/ui/useKeepAwakeWhileFocused';
import { useReassembly } from '../hooks/reassembly/useReassembly';
import { moveStep, restartReassembly } from '../services/reassembly/progress';
import type { Reassembly } from '../services/reassembly/reassemblyQueries';
import { hasProgress, isFinished, type ReassemblyStep } from '../services/reassembly/steps';
import { requestConfirmation } from '../stores/confirmationStore';
import type { ScreenProps } from '../types/navigation';

export function ReassemblyOrderScreen(screenProps: ScreenProps<'ReassemblyOrder'>) {
  const loaderProps = useReassembly(screenProps.route.params);
  useKeepAwakeWhileFocused();
  return (
    <RecordLoader {...loaderProps}>
      {(reassembly) => <LoadedOrder {...screenProps} {...reassembly} />}
    </RecordLoader>
  );
}

function LoadedOrder({ navigation, route, name, steps, next }: ScreenProps<'ReassemblyOrder'> & Reassembly) {
  const { t } = useTranslation();
  const menu = useItemSheet<ReassemblyStep>();
  const restart = useAccountMutation(restartReassembly);
  const [hidesFinished, setHidesFinished] = useState(false);
  const shownSteps = useMemo(
    () => steps.filter((step) => !hidesFinished || !isFinished(step)),
    [steps, hidesFinished],
  );
  const { items, moveItem } = useItemOrder(shownSteps, (account, { movedId, targetId }) =>
    moveStep(account, movedId, targetId),
  );

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reassembly.restart.title'),
      message: t('reassembly.restart.message', { name }),
      confirmLabel: t('reassembly.restart.action'),
      isDestructive: true,
    });
    if (isConfirmed) restart.mutate(route.params);
  }

  function moveByOffset(step: ReassemblyStep, offset: number): void {
    const index = items.findIndex(({ id }) => id === step.id);
    moveItem(index, index + offset);
  }

  function createMoveItems(step: ReassemblyStep): MenuItem[] {
    return [
      {
        icon: 'arrow-up',
        label: t('tasks.reorder.moveUp'),
        disabled: step.id === items[0]?.id,
        onPress: () => moveByOffset(step, -1),
      },
      {
        icon: 'arrow-down',
        label: t('tasks.reorder.moveDown'),
        disabled: step.id === items.at(-1)?.id,
        onPress: () => moveByOffset(step, 1),
      },
    ];
  }

  function renderStep({ item: step, drag, isActive }: RenderItemParams<ReassemblyStep>) {
    return (
      <StepRow
        step={step}
        isHighlighted={isActive || step.id === next?.step.id}
        trailingAction={
          <DragHandle
            title={describeStep(t, step)}
            onDragStart={drag}
            onMove={(offset) => moveByOffset(step, offset)}
          />
        }
        onPress={() => menu.openSheet(step)}
      />
    );
  }

  return (
    <Screen
      title={t('reassembly.allSteps')}
      onBack={navigation.goBack}
      headerRight={
        steps.some(hasProgress) && (
          <Button
            variant="link"
            icon="refresh"
            label={t('reassembly.restart.action')}
            onPress={confirmRestart}
          />
        )
      }
      renderList={(listProps) => (
        <ReorderableList {...listProps} data={items} renderItem={renderStep} onMove={moveItem} />
      )}
    >
      <ReassemblyProgress steps={steps} />
      <AppText variant="caption" color="muted">
        {t('reassembly.orderHint')}
      </AppText>
      {steps.some(isFinished) && (
        <Row>
          <Chip
            role="checkbox"
            label={t('reassembly.hideFinished')}
            isSelected={hidesFinished}
            onPress={() => setHidesFinished(!hidesFinished)}
          />
        </Row>
      )}
      {menu.item && (
        <StepMenu step={menu.item} extraItems={createMoveItems(menu.item)} {...menu.sheetProps} />
      )}
    </Screen>
  );
}
