import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TagWithUsage } from '../../services/tags/tags';
import { radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

export function TagCard({ tag, onPress }: { tag: TagWithUsage; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        label={tag.name}
        value={t('tags.usage', { count: tag.entryCount })}
        leading={
          <View style={[styles.swatch, { backgroundColor: tag.color }]}>
            <Icon name="pricetag" size={16} color="onFill" />
          </View>
        }
        onPress={onPress}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ swatch: { padding: spacing.sm, borderRadius: radii.capsule } });
