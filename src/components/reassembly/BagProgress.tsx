import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatShortCode } from '../../services/labels/shortCodes';
import type { StepBag } from '../../services/reassembly/steps';
import { Badge } from '../Badge';

/** The codes on a step's bags, ticked once scanned. Put it in a `Row`. */
export function BagProgress({ bags }: { bags: StepBag[] }) {
  const { t } = useTranslation();
  return bags.map(({ id, shortCode, scannedAt }) => {
    const code = formatShortCode(shortCode);
    const isScanned = scannedAt !== null;
    return (
      <View
        key={id}
        accessible
        role="img"
        aria-label={t(isScanned ? 'reassembly.scannedBag' : 'reassembly.bag', { code })}
      >
        <Badge
          label={code}
          tone={isScanned ? 'accent' : 'neutral'}
          icon={isScanned ? 'checkmark-circle' : 'bag-outline'}
        />
      </View>
    );
  });
}
