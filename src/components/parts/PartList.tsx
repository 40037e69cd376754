import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Part } from '../../db/rows';
import { formatPart, formatTorque } from '../../i18n/formatPart';
import { getPartTone } from '../../services/marks/markShapes';
import { AppText } from '../AppText';
import { RingBadge } from '../RingBadge';
import { Row } from '../Row';

/** All the parts of one entry, numbered and coloured as their pins are. Put it in a `Card`. */
export function PartList({ parts }: { parts: Part[] }) {
  const { t } = useTranslation();
  return parts.map((part, index) => (
    <Row key={part.id} accessible gap="md">
      <RingBadge label={index + 1} tone={getPartTone(index + 1)} size={32} />
      <Row wrap justify="space-between" style={styles.text}>
        <AppText variant="subheading">{formatPart(t, part)}</AppText>
        {part.torque && <AppText variant="code">{formatTorque(t, part.torque)}</AppText>}
      </Row>
    </Row>
  ));
}

const styles = StyleSheet.create({ text: { flex: 1, rowGap: 0 } });
