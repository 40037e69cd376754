import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeStep } from '../components/reassembly/describeStep';
import { OutOfOrderSheet } from '../components/reassembly/OutOfOrderSheet';
import { MatchesSheet } from '../components/scanner/MatchesSheet';
import { ScannerView } from '../components/scanner/ScannerView';
import { useBagRefitting } from '../hooks/reassembly/useBagRefitting';
import { useKeepAwakeWhileFocused } from '../hooks/ui/useKeepAwakeWhileFocused';
import { useReassembly } from '../hooks/reassembly/useReassembly';
import type { ScreenProps } from '../types/navigation';

export function ReassemblyScannerScreen({ navigation, route }: ScreenProps<'ReassemblyScanner'>) {
  const { t } = useTranslation();
  const [isCollectingBags, setIsCollectingBags] = useState(false);
  const nextStep = useReassembly(route.params).query.data?.next?.step;
  const { handleCode, isAsking, matchesProps, warningProps } = useBagRefitting(route.params, () => {
    // The user may have left during a pull.
    if (!isCollectingBags && navigation.isFocused()) navigation.goBack();
  });
  useKeepAwakeWhileFocused();

  return (
    <ScannerView
      isContinuous
      isPaused={isAsking}
      prompt={nextStep && t('reassembly.scan.prompt', { step: describeStep(t, nextStep) })}
      submitLabel={t('reassembly.scan.submit')}
      batchSwitch={{ value: isCollectingBags, onChange: setIsCollectingBags }}
      onCode={handleCode}
      onClose={navigation.goBack}
    >
      <MatchesSheet {...matchesProps} />
      {warningProps && <OutOfOrderSheet {...warningProps} />}
    </ScannerView>
  );
}
