import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Screen } from '../Screen';

interface ChooseFileScreenProps {
  title: string;
  intro: { icon: IconName; title: string; message: string };
  /** Why the last file was refused. It replaces `intro`. */
  refusal?: string;
  isLoading: boolean;
  onChoose: () => void;
}

export function ChooseFileScreen({ title, intro, refusal, isLoading, onChoose }: ChooseFileScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonLabel = t(refusal ? 'files.chooseAnother' : 'files.choose');
  useAnnouncement(refusal);

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={
        <Button icon="folder-open-outline" label={buttonLabel} isLoading={isLoading} onPress={onChoose} />
      }
    >
      {refusal ? (
        <EmptyState tone="danger" icon="alert" title={t('files.refused')} message={refusal} />
      ) : (
        <EmptyState {...intro} />
      )}
    </Screen>
  );
}
