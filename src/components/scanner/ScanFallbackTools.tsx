import { useTranslation } from 'react-i18next';
import type { useScanner } from '../../hooks/scanner/useScanner';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SwitchRow } from '../SwitchRow';
import { STATUS_STYLES } from './ScanOverlay';

export interface BatchSwitch {
  value: boolean;
  onChange: (value: boolean) => void;
}

interface ScanFallbackToolsProps {
  scanner: ReturnType<typeof useScanner>;
  batchSwitch?: BatchSwitch;
}

/** The scanner's status and tools when there is no camera to draw them over. */
export function ScanFallbackTools({ scanner, batchSwitch }: ScanFallbackToolsProps) {
  const { t } = useTranslation();
  const { status, message = t(`scanner.messages.${status}`) } = scanner.state;
  return (
    <>
      {status !== 'ready' && <Notice {...STATUS_STYLES[status]} message={message} />}
      <ListGroup>
        <ListRow
          icon="image-outline"
          label={t('scanner.photo.read')}
          disabled={scanner.isDecoding}
          onPress={scanner.scanPhoto}
        />
        {batchSwitch && <SwitchRow icon="layers-outline" label={t('scanner.tools.batch')} {...batchSwitch} />}
      </ListGroup>
    </>
  );
}
