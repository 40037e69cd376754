import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { getAttachedLabels, type Bag } from '../../services/labels/bags';
import { attachLabel, detachLabel } from '../../services/labels/labelClaims';
import { formatShortCode } from '../../services/labels/shortCodes';
import { showToast } from '../../stores/toastStore';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { Row } from '../Row';
import { SectionTitle } from '../SectionTitle';

/** Renders nothing if the entry has only its own label, whose code the screen already shows. */
export function EntryBags({ bags }: { bags: Bag[] }) {
  const { t } = useTranslation();
  const { mutate: attachBag } = useAccountMutation((account, bag: Bag) =>
    attachLabel(account, bag.id, bag.entryId),
  );
  const { mutate: detachBag } = useAccountMutation(async (account, bag: Bag) => {
    await detachLabel(account, bag.id, bag.entryId);
    showToast({
      message: t('bags.detached', { code: formatShortCode(bag.shortCode) }),
      action: { label: t('common.undo'), onPress: () => attachBag(bag) },
    });
  });

  if (getAttachedLabels(bags).length === 0) return null;
  return (
    <>
      <SectionTitle title={t('bags.title')} />
      <ListGroup>
        {bags.map((bag) => (
          <Row key={bag.id} gap="md" style={styles.row}>
            <Icon name="bag-outline" size={22} color="accent" />
            <AppText variant="code" style={styles.code}>
              {formatShortCode(bag.shortCode)}
            </AppText>
            {bag.id === bag.entryId ? (
              <Badge tone="neutral" label={t('bags.ownLabel')} />
            ) : (
              <IconButton
                variant="plain"
                icon="close-circle-outline"
                label={t('bags.detach', { code: formatShortCode(bag.shortCode) })}
                style={styles.detach}
                onPress={() => detachBag(bag)}
              />
            )}
          </Row>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingHorizontal: spacing.inset },
  code: { flexGrow: 1, flexShrink: 0 },
  detach: { marginRight: -spacing.md },
});
