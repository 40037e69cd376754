import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { useDateFormatters } from '../../hooks/time/useDateFormatters';
import { formatMeterValue } from '../../i18n/formatRepeat';
import { deleteMeterReading, type Meter } from '../../services/meters/meterReadings';
import { requestConfirmation } from '../../stores/confirmationStore';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

export function ReadingList({ meter: { project, readings } }: { meter: Meter }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatters();
  const { mutate: deleteReading } = useAccountMutation(deleteMeterReading);

  async function confirmDeletion(readingId: string, value: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('meters.delete.title', { value }),
      message: t('meters.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteReading(readingId);
  }

  return (
    <>
      <SectionTitle title={t('meters.history')} />
      <ListGroup>
        {readings.map((reading) => {
          const value = formatMeterValue(t, reading.value, project.meterUnit);
          return (
            <ListRow
              key={reading.id}
              label={value}
              value={formatDateTime(reading.createdAt)}
              style={styles.row}
              trailing={
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  iconSize={18}
                  label={t('meters.delete.action', { value })}
                  onPress={() => confirmDeletion(reading.id, value)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs, paddingRight: 0 } });
