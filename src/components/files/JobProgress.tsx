import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export function JobProgress({ label, percent }: { label: string; percent: number }) {
  const { t } = useTranslation();
  // A locked screen would suspend the job.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <AppText variant="subheading">{label}</AppText>
        <AppText variant="mono" color="muted">
          {t('tasks.percent', { value: percent })}
        </AppText>
      </Row>
      <ProgressBar label={label} value={percent} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
