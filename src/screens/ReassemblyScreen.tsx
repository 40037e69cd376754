import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { IconButton } from '../components/IconButton';
import { ReassemblyProgress } from '../components/reassembly/ReassemblyProgress';
import { ReassemblyResult } from '../components/reassembly/ReassemblyResult';
import { StepCard } from '../components/reassembly/StepCard';
import { StepMenu } from '../components/reassembly/StepMenu';
import { StepRow } from '../components/reassembly/StepRow';
import { RecordLoader } from '../components/RecordLoader';
import { Row } from '../components/Row';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { DOUBLE_TAP_TIMEOUT_MS } from '../config/gestures';
import { useChangeStepStatus } from '../hooks/reassembly/useChangeStepStatus';
import { useHasJustChanged } from '../hooks/ui/useHasJustChanged';
import { useItemSheet } from '../hooks/ui/useItemSheet';
import { useKeepAwakeWhileFocused } from '../hooks/ui/useKeepAwakeWhileFocused';
import { useReassembly } from '../hooks/reassembly/useReassembly';
import type { Reassembly } from '../services/reassembly/reassemblyQueries';
import type { ReassemblyStep, StepStatus } from '../services/reassembly/steps';
import { spacing } from '../theme';
import type { ScreenProps } from '../types/navigation';

const FOLLOWING_STEP_COUNT = 2;
export function ReassemblyScreen(screenProps: ScreenProps<'Reassembly'>) {
  const loaderProps = useReassembly(screenProps.route.params);
  useKeepAwakeWhileFocused();
  return (
    <RecordLoader {...loaderProps}>
      {(reassembly) => <LoadedReassembly {...screenProps} {...reassembly} />}
    </RecordLoader>
  );
}

function LoadedReassembly({ navigation, route, steps, next }: ScreenProps<'Reassembly'> & Reassembly) {
  const { t } = useTranslation();
  const changeStatus = useChangeStepStatus();
  // The buttons stay in place, so a double tap would otherwise tick the following step unseen.
  const isCardNew = useHasJustChanged(next?.step.id, DOUBLE_TAP_TIMEOUT_MS);
  const menu = useItemSheet<ReassemblyStep>();
  const listedSteps = next
    ? steps.filter(({ status }) => status === 'pending').slice(1, 1 + FOLLOWING_STEP_COUNT)
    : steps.filter(({ status }) => status === 'leftOver');
  const result = <ReassemblyResult stepCount={steps.length} leftOverCount={listedSteps.length} />;
  const canScan = next !== null || listedSteps.length > 0;

  function getStatusButtonProps(status: StepStatus) {
    return { disabled: isCardNew, onPress: () => next && changeStatus(next.step, status) };
  }

  return (
    <Screen
      onBack={navigation.goBack}
      // A title in the body would push the torques off a small screen.
      headerLeft={
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {t('reassembly.title')}
        </AppText>
      }
      headerRight={
        steps.length > 0 && (
          <IconButton
            icon="list"
            label={t('reassembly.allSteps')}
            onPress={() => navigation.navigate('ReassemblyOrder', route.params)}
          />
        )
      }
      footer={
        <ButtonRow>
          {next ? (
            <Button
              variant="secondary"
              icon="checkmark"
              label={t('reassembly.statuses.refitted')}
              {...getStatusButtonProps('refitted')}
            />
          ) : (
            <Button
              variant={canScan ? 'secondary' : 'primary'}
              label={t('common.done')}
              disabled={isCardNew}
              onPress={navigation.goBack}
            />
          )}
          {canScan && (
            <Button
              variant="accent"
              icon="scan"
              label={t('reassembly.scanBag')}
              onPress={() => navigation.navigate('ReassemblyScanner', route.params)}
            />
          )}
        </ButtonRow>
      }
      renderList={(listProps) => (
        <FlatList
          // Each step starts scrolled to the top, on its first photo.
          key={next?.step.id}
          {...listProps}
          data={listedSteps}
          ListEmptyComponent={next ? null : result}
          keyExtractor={(step) => step.id}
          renderItem={({ item }) => (
            <StepRow step={item} showsBags={!next} onPress={() => menu.openSheet(item)} />
          )}
        />
      )}
    >
      <ReassemblyProgress steps={steps} />
      {next ? (
        <>
          <SectionTitle title={t('reassembly.next')} />
          <StepCard {...next} />
          <Row wrap justify="space-between" style={styles.skipActions}>
            <Button
              variant="link"
              icon="remove-circle-outline"
              label={t('reassembly.statuses.nothingToRefit')}
              {...getStatusButtonProps('nothingToRefit')}
            />
            <Button
              variant="link"
              icon="play-skip-forward-outline"
              label={t('reassembly.skip')}
              {...getStatusButtonProps('leftOver')}
            />
          </Row>
        </>
      ) : (
        listedSteps.length > 0 && result
      )}
      {listedSteps.length > 0 && (
        <SectionTitle title={t(next ? 'reassembly.then' : 'reassembly.statuses.leftOver')} />
      )}
      {menu.item && <StepMenu step={menu.item} {...menu.sheetProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipActions: { rowGap: 0, marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
