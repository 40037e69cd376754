import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Row';

export function SectionTitle({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row justify="space-between" style={styles.row}>
      <AppText role="heading" variant="overline" color="muted">
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="mono" color="muted">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.sm, marginBottom: -spacing.xs } });
