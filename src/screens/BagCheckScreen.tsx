import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { ActionBar } from '../components/ActionBar';
import { BagCard } from '../components/bags/BagCard';
import { BagCheckSummary } from '../components/bags/BagCheckSummary';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { ListSectionHeader } from '../components/ListSectionHeader';
import { LoadingState } from '../components/LoadingState';
import { Row } from '../components/Row';
import { ScannerView } from '../components/scanner/ScannerView';
import { Screen } from '../components/Screen';
import { useAndroidBackButton } from '../hooks/ui/useAndroidBackButton';
import { useBagCheck } from '../hooks/bags/useBagCheck';
import { useIsScreenFocused } from '../hooks/ui/useIsScreenFocused';
import { useScannedBagsGuard } from '../hooks/bags/useScannedBagsGuard';
import { getMatchKey } from '../services/labels/bagBatches';
import type { ScreenProps } from '../types/navigation';

export function BagCheckScreen({ navigation, route: { params } }: ScreenProps<'BagCheck'>) {
  const { t } = useTranslation();
  const { query, found, missing, checkCode } = useBagCheck(params.projectId, params.scannedIds);
  const [isScanning, setIsScanning] = useState(false);
  const stopScanning = () => setIsScanning(false);
  const [firstBag] = [...missing, ...found];
  const counts = { found: found.length, total: found.length + missing.length };
  useScannedBagsGuard(found.length > 0 && missing.length > 0);
  useAndroidBackButton(useIsScreenFocused() && isScanning, stopScanning);

  if (isScanning) {
    return (
      <ScannerView
        isContinuous
        prompt={t(missing.length > 0 ? 'bags.scan.batchPrompt' : 'bags.check.complete')}
        submitLabel={t('bags.add')}
        onCode={checkCode}
        onClose={stopScanning}
        panel={
          <Row>
            <ActionBar
              message={t('bags.check.progress', counts)}
              action={{ label: t('common.done'), onPress: stopScanning }}
            />
          </Row>
        }
      />
    );
  }

  const sections = [
    { key: 'missing', tone: 'warning', data: missing } as const,
    { key: 'found', tone: 'accent', data: found } as const,
  ].filter((section) => section.data.length > 0);

  function renderEmptyState() {
    if (query.isError) return <ErrorState onRetry={query.refetch} />;
    if (query.isPending) return <LoadingState />;
    return (
      <EmptyState
        icon="bag-outline"
        title={t('bags.check.empty.title')}
        message={t('bags.check.empty.message')}
      />
    );
  }

  return (
    <Screen
      title={t('bags.check.title')}
      onBack={navigation.goBack}
      footer={
        missing.length > 0 && (
          <Button
            variant="accent"
            icon="scan"
            label={t('bags.check.scan')}
            onPress={() => setIsScanning(true)}
          />
        )
      }
      renderList={(listProps) => (
        <SectionList
          {...listProps}
          sections={sections}
          keyExtractor={getMatchKey}
          stickySectionHeadersEnabled={false}
          ListEmptyComponent={renderEmptyState()}
          renderSectionHeader={({ section }) => (
            <ListSectionHeader title={t(`bags.check.${section.key}`)} detail={String(section.data.length)} />
          )}
          renderSectionFooter={() => <listProps.ItemSeparatorComponent />}
          renderItem={({ item, section }) => (
            <BagCard
              match={item}
              tone={section.tone}
              onPress={() => navigation.navigate('EntryDetail', { entryId: item.entry.id })}
            />
          )}
        />
      )}
    >
      {firstBag && <BagCheckSummary projectName={firstBag.project.name} counts={counts} />}
    </Screen>
  );
}
