import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RootNavigation } from '../../types/navigation';
import { ListRow } from '../ListRow';

export function BlankLabelsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <ListRow
      icon="qr-code-outline"
      label={t('bags.blank.title')}
      description={t('bags.blank.description')}
      onPress={() => navigation.navigate('BlankLabels')}
    />
  );
}
