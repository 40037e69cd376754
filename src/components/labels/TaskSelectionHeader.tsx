import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface TaskSelectionHeaderProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A task's heading in the list, which selects or clears all of its steps. */
export function TaskSelectionHeader({ title, isSelected, onPress }: TaskSelectionHeaderProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('labels.selection.wholeTask', { task: title })}
      aria-checked={isSelected}
      style={styles.header}
      onPress={() => onPress()}
    >
      <AppText variant="overline" color="muted" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="accent">
        {t(isSelected ? 'common.clear' : 'labels.selection.select')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
  title: { flex: 1 },
});
