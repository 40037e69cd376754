import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../components/ActionBar';
import { BatchSheets, type BatchSheetName } from '../components/bags/BatchSheets';
import { Row } from '../components/Row';
import { LabelChoiceSheets } from '../components/scanner/LabelChoiceSheets';
import { MatchesSheet } from '../components/scanner/MatchesSheet';
import { ScannerView } from '../components/scanner/ScannerView';
import { useBagBatch } from '../hooks/bags/useBagBatch';
import { useOpenLabel } from '../hooks/labels/useOpenLabel';
import { useScannedBagsGuard } from '../hooks/bags/useScannedBagsGuard';
import type { ScreenProps } from '../types/navigation';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const taskId = route.params?.taskId;
  const opener = useOpenLabel({
    taskId,
    onOpenEntry: (entryId) => navigation.navigate('EntryDetail', { entryId }),
  });
  const batch = useBagBatch();
  const [isCollectingBags, setIsCollectingBags] = useState(false);
  const [batchSheet, setBatchSheet] = useState<BatchSheetName | null>(null);
  const bagCount = batch.matches.length;
  const sharedProps = {
    batchSwitch: { value: isCollectingBags, onChange: setIsCollectingBags },
    onClose: navigation.goBack,
  };
  useScannedBagsGuard(isCollectingBags && bagCount > 0);

  function checkProject(projectId: string): void {
    setBatchSheet(null);
    navigation.navigate('BagCheck', { projectId, scannedIds: batch.matches.map(({ bag }) => bag.id) });
  }

  // Both modes render the same element type, so switching keeps the camera running.
  if (!isCollectingBags) {
    return (
      <ScannerView
        {...sharedProps}
        prompt={taskId && t('bags.scan.blankPrompt')}
        submitLabel={taskId && t('labels.selection.continue')}
        isPaused={opener.isChoosing}
        onCode={opener.openLabel}
      >
        <LabelChoiceSheets opener={opener} onClose={opener.clearChoices} />
      </ScannerView>
    );
  }
  return (
    <ScannerView
      {...sharedProps}
      isContinuous
      prompt={t('bags.scan.batchPrompt')}
      submitLabel={t('bags.add')}
      isPaused={batchSheet !== null || batch.candidates.length > 0}
      onCode={batch.addCode}
      panel={
        <Row>
          <ActionBar
            message={t('bags.count', { count: bagCount })}
            action={{
              label: t('labels.selection.continue'),
              disabled: bagCount === 0,
              onPress: () => setBatchSheet('review'),
            }}
          />
        </Row>
      }
    >
      <MatchesSheet
        matches={batch.candidates}
        onSelect={batch.selectCandidate}
        onClose={batch.dismissCandidates}
      />
      <BatchSheets
        batch={batch}
        openSheet={batchSheet}
        onSheetChange={setBatchSheet}
        onCheckProject={checkProject}
      />
    </ScannerView>
  );
}
