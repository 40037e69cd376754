import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { ListGroup } from '../ListGroup';
import { ListRow, type ListRowProps } from '../ListRow';

interface ChosenFileCardProps extends Pick<ListRowProps, 'icon' | 'description'> {
  fileName: string;
  onChooseAnother: () => void;
}

export function ChosenFileCard({ fileName, onChooseAnother, ...rowProps }: ChosenFileCardProps) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <ListRow
        {...rowProps}
        label={fileName}
        trailing={
          <IconButton icon="folder-open-outline" label={t('files.chooseAnother')} onPress={onChooseAnother} />
        }
      />
    </ListGroup>
  );
}
