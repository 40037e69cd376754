import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReassemblyStep } from '../../services/reassembly/steps';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export function ReassemblyProgress({ steps }: { steps: ReassemblyStep[] }) {
  const { t } = useTranslation();
  const done = steps.filter(({ status }) => status === 'refitted').length;
  const total = steps.filter(({ status }) => status !== 'nothingToRefit').length;
  if (total === 0) return null;
  return (
    <Row gap="md">
      <ProgressBar label={t('reassembly.statuses.refitted')} value={done} total={total} style={styles.bar} />
      <AppText variant="mono" color="muted">
        {t('reassembly.progress', { done, total })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
