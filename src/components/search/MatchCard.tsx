import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconLabel } from '../IconLabel';

interface MatchCardProps {
  marker: ReactNode;
  /** The project's name first. */
  parentNames: string[];
  isArchived: boolean;
  children: ReactNode;
  onPress: () => void;
}

export function MatchCard({ marker, parentNames, isArchived, children, onPress }: MatchCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      {marker}
      <View style={styles.content}>
        {children}
        <View style={styles.path}>
          {parentNames.map((name, index) => (
            <AppText key={index} variant="mono" color="muted" numberOfLines={1}>
              {index === 0 ? name : `› ${name}`}
            </AppText>
          ))}
          {isArchived && <IconLabel icon="archive-outline" color="warning" label={t('projects.archived')} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  path: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
});
