import { useTranslation } from 'react-i18next';
import { useAccountMutation } from '../../hooks/data/useAccountMutation';
import { translateServerError } from '../../services/errorMessages';
import { retryFailedPhotos } from '../../sync/photos/queueItems';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';

export function FailedPhotosRow({ count, errorCode }: { count: number; errorCode: string | null }) {
  const { t } = useTranslation();
  const retry = useAccountMutation(retryFailedPhotos);

  function describeFailure(): string {
    if (errorCode === 'network_error') return t('errors.serverUnreachable');
    if (errorCode === 'device_error') return t('sync.photoErrors.device');
    return translateServerError({ code: errorCode ?? '', message: t('sync.photoErrors.server') });
  }

  return (
    <ListRow
      icon="image-outline"
      tone="danger"
      label={t('sync.failedPhotos', { count })}
      description={describeFailure()}
      trailing={
        <AppText variant="label" color="accent">
          {t('sync.retry')}
        </AppText>
      }
      onPress={() => retry.mutate()}
    />
  );
}
