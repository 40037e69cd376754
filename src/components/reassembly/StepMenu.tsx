import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeStepStatus } from '../../hooks/reassembly/useChangeStepStatus';
import type { ReassemblyStep } from '../../services/reassembly/steps';
import type { RootNavigation } from '../../types/navigation';
import { MenuSheet, type MenuItem } from '../MenuSheet';
import type { SheetProps } from '../Sheet';
import { describeStep } from './describeStep';
import { STEP_APPEARANCES } from './StepRow';

const STATUS_ACTIONS = [
  { status: 'refitted', labelKey: 'reassembly.statuses.refitted' },
  { status: 'pending', labelKey: 'reassembly.untick' },
  { status: 'nothingToRefit', labelKey: 'reassembly.statuses.nothingToRefit' },
] as const;

interface StepMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  step: ReassemblyStep;
  extraItems?: MenuItem[];
}

export function StepMenu({ step, extraItems = [], ...sheetProps }: StepMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const changeStatus = useChangeStepStatus();

  const items: MenuItem[] = [
    ...STATUS_ACTIONS.filter(({ status }) => status !== step.status).map(({ status, labelKey }) => ({
      icon: STEP_APPEARANCES[status].icon,
      label: t(labelKey),
      onPress: () => changeStatus(step, status),
    })),
    ...extraItems,
    {
      icon: 'open-outline',
      label: t('scanner.shortCode.submit'),
      onPress: () => navigation.navigate('EntryDetail', { entryId: step.id }),
    },
  ];

  return <MenuSheet title={describeStep(t, step)} items={items} {...sheetProps} />;
}
