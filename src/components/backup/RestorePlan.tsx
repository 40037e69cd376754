import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CheckedBackup } from '../../hooks/files/useRestore';
import { OUTCOMES, type Outcome } from '../../services/backup/planRestore';
import { RECORD_GROUPS } from '../../services/backup/previewRestore';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ListGroup } from '../ListGroup';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { SectionTitle } from '../SectionTitle';

const OUTCOME_TONES: Record<Outcome, Tone> = {
  added: 'accent',
  undeleted: 'accent',
  updated: 'primary',
  unchanged: 'neutral',
};

export function RestorePlan({ backup, counts, hasChanges, isSynced }: CheckedBackup) {
  const { t } = useTranslation();
  const missingPhotoCount = backup.manifest.missingPhotoIds.length;
  const groups = RECORD_GROUPS.filter((group) => counts[group]);

  return (
    <>
      {!isSynced && <Notice icon="cloud-offline-outline" message={t('backup.restore.notSynced')} />}
      {isSynced && !hasChanges && <Notice tone="accent" message={t('backup.restore.upToDate')} />}
      {missingPhotoCount > 0 && (
        <Notice tone="warning" message={t('backup.missingPhotos', { count: missingPhotoCount })} />
      )}
      {groups.length > 0 && (
        <>
          <SectionTitle title={t('backup.restore.plan')} />
          <ListGroup>
            {groups.map((group) => (
              <Row key={group} accessible wrap justify="space-between" style={styles.row}>
                <AppText variant="subheading">{t(`backup.groups.${group}`)}</AppText>
                <Row wrap gap="xs" style={styles.badges}>
                  {OUTCOMES.map((outcome) => {
                    const count = counts[group]?.[outcome];
                    if (!count) return null;
                    const label = t(`backup.outcomes.${outcome}`, { count });
                    return <Badge key={outcome} tone={OUTCOME_TONES[outcome]} label={label} />;
                  })}
                </Row>
              </Row>
            ))}
          </ListGroup>
          <AppText variant="caption" color="muted">
            {t('backup.restore.assurance')}
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg }, badges: { flexShrink: 1 } });
