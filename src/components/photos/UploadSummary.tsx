import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attachment } from '../../db/rows';
import { countUploadStates } from '../../services/photos/uploadStates';
import { IconLabel } from '../IconLabel';
import { Row } from '../Row';
import { UPLOAD_STATE_APPEARANCE } from './uploadStateAppearance';

export function UploadSummary({ photos }: { photos: Attachment[] }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={styles.row}>
      {countUploadStates(photos).map(({ state, count }) => (
        <IconLabel
          key={state}
          icon={UPLOAD_STATE_APPEARANCE[state].icon}
          color={state === 'uploaded' ? 'muted' : UPLOAD_STATE_APPEARANCE[state].tone}
          label={t(`photos.uploadCounts.${state}`, { count })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });
