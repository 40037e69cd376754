import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BackupFile } from '../../services/backup/createBackup';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Row } from '../Row';

const COUNTED_TABLES = ['projects', 'tasks', 'entries', 'attachments'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const LOCATIONS_PER_PAGE = 20;

export function BackupSummary({ file, onRetry }: { file: BackupFile; onRetry: () => void }) {
  const { t, i18n } = useTranslation();
  const [shownCount, setShownCount] = useState(LOCATIONS_PER_PAGE);
  const megabytes = Math.ceil((file.byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
  const locations = uniq(file.missingPhotos.map((photo) => t('backup.photoLocation', { ...photo })));

  return (
    <>
      <ListGroup>
        <ListRow
          icon="checkmark-circle"
          label={file.fileName}
          value={t('files.megabytes', { value: megabytes })}
        />
        <Row wrap style={styles.counts}>
          {COUNTED_TABLES.map((table) => (
            <View key={table} accessible style={styles.count}>
              <AppText variant="heading">{file.counts[table].toLocaleString(i18n.language)}</AppText>
              <AppText variant="caption" color="muted">
                {t(`backup.groups.${table}`)}
              </AppText>
            </View>
          ))}
        </Row>
      </ListGroup>
      <AppText variant="caption" color="muted">
        {t('backup.shareHint')}
      </AppText>
      {file.isPartial && <Notice tone="warning" message={t('backup.partial')} />}
      {locations.length > 0 && (
        <Notice
          tone="warning"
          message={t('backup.missingPhotos', { count: file.missingPhotos.length })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
      {locations.slice(0, shownCount).map((location) => (
        <AppText key={location} variant="mono" color="muted">
          {location}
        </AppText>
      ))}
      {locations.length > shownCount && (
        <Button variant="link" label={t('common.showMore')} onPress={() => setShownCount(shownCount * 2)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { padding: spacing.md },
  count: { flexGrow: 1, alignItems: 'center' },
});
