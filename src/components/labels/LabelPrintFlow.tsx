import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IssueLabels, RecordPrint } from '../../hooks/labels/useLabelPrinting';
import { useLabelSharing } from '../../hooks/labels/useLabelSharing';
import { usePrintSettings } from '../../hooks/labels/usePrintSettings';
import { layOutLabel, type LabelContent } from '../../services/labels/labelLayout';
import { LABEL_SIZE_NAMES, LABEL_SIZES } from '../../services/labels/labelStock';
import { MAX_COPY_COUNT } from '../../services/labels/printSettings';
import { LoadingScreen } from '../LoadingScreen';
import { Screen } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { SegmentedSwitch } from '../SegmentedSwitch';
import { Stepper } from '../Stepper';
import { LabelCaption } from './LabelCaption';
import { LabelImageCapture } from './LabelImageCapture';
import { LabelPreview } from './LabelPreview';
import { PaperOptions } from './PaperOptions';
import { PrintActions } from './PrintActions';

interface LabelPrintFlowProps {
  title: string;
  /** Empty while the contents load. */
  labels: LabelContent[];
  recordPrint?: RecordPrint;
  /** Makes the labels single-use, so no copies are offered. */
  issueLabels?: IssueLabels;
  onBack: () => void;
  /** Further options, shown below the preview. */
  children?: ReactNode;
}

/** A whole screen that previews, prints and shares `labels`, wherever their contents come from. */
export function LabelPrintFlow({
  title,
  labels,
  recordPrint,
  issueLabels,
  onBack,
  children,
}: LabelPrintFlowProps) {
  const { t } = useTranslation();
  const { isLoading, settings, setup, updateSettings } = usePrintSettings();
  const { shareImage, isSharing, captureRequest } = useLabelSharing(issueLabels);
  const [requestedIndex, setRequestedIndex] = useState(0);
  // The remembered count is for single labels. Applied to a whole project, it would waste many sheets.
  const [batchCopyCount, setBatchCopyCount] = useState(1);
  const isBatch = labels.length > 1 || issueLabels !== undefined;
  const copyCount = isBatch ? batchCopyCount : settings.copyCount;

  const previewIndex = Math.min(requestedIndex, labels.length - 1);
  const previewLabel = labels[previewIndex];
  if (isLoading || !previewLabel) return <LoadingScreen title={title} onBack={onBack} />;
  const layout = layOutLabel(previewLabel, setup.stock.label);

  return (
    <View style={styles.container}>
      {captureRequest && <LabelImageCapture request={captureRequest} />}
      <Screen
        title={title}
        onBack={onBack}
        footer={
          <PrintActions
            labels={labels}
            copyCount={copyCount}
            recordPrint={recordPrint}
            issueLabels={issueLabels}
            isSharing={isSharing}
            onShare={() => !isSharing && shareImage({ label: previewLabel, size: setup.stock.label })}
          />
        }
      >
        <LabelPreview layout={layout} />
        <LabelCaption
          size={setup.stock.label}
          index={previewIndex}
          count={labels.length}
          onIndexChange={setRequestedIndex}
        />
        {children}
        {setup.stock.isResizable && (
          <>
            <SectionTitle title={t('labels.size')} />
            <SegmentedSwitch
              label={t('labels.size')}
              options={LABEL_SIZE_NAMES.map((value) => ({
                value,
                label: t(`labels.sizes.${value}`, { ...LABEL_SIZES[value] }),
              }))}
              value={settings.sizeName}
              onChange={(sizeName) => updateSettings({ sizeName })}
            />
          </>
        )}
        {!issueLabels && (
          <Stepper
            label={t(isBatch ? 'labels.copiesOfEach' : 'labels.copies')}
            value={copyCount}
            min={1}
            max={MAX_COPY_COUNT}
            onChange={isBatch ? setBatchCopyCount : (count) => updateSettings({ copyCount: count })}
          />
        )}
        <PaperOptions labelCount={labels.length * copyCount} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
