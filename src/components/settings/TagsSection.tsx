import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';

export function TagsSection({ onOpenTags }: { onOpenTags: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('settings.tags.title')} />
      <ListGroup>
        <ListRow
          icon="pricetags-outline"
          label={t('settings.tags.action')}
          description={t('settings.tags.description')}
          onPress={onOpenTags}
        />
      </ListGroup>
    </>
  );
}
