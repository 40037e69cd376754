import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountQuery } from '../../hooks/data/useAccountQuery';
import { listTimeSessions } from '../../services/time/timeSessions';
import { spacing } from '../../theme';
import type { RootNavigation } from '../../types/navigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { SessionRow } from './SessionRow';

// The rows are in the timeline's header, which is not virtualized.
const PAGE_SIZE = 10;

export function SessionList({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const query = useAccountQuery(['timeSessions', taskId], (account) => listTimeSessions(account, taskId));
  const sessions = query.data ?? [];
  const [visibleCount, setVisibleCount] = useState(0);
  const isExpanded = visibleCount > 0;

  function openForm(sessionId?: string): void {
    navigation.navigate('TimeSessionForm', { taskId, sessionId });
  }

  return (
    <View style={styles.list}>
      <Row justify="space-between" wrap>
        {sessions.length > 0 ? (
          <Touchable
            aria-expanded={isExpanded}
            onPress={() => setVisibleCount(isExpanded ? 0 : PAGE_SIZE)}
            style={styles.toggle}
          >
            <AppText variant="mono" color="muted">
              {t('time.sessions.count', { count: sessions.length })}
            </AppText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={15} color="muted" />
          </Touchable>
        ) : (
          <AppText variant="mono" color="muted">
            {query.isSuccess && t('time.sessions.none')}
          </AppText>
        )}
        <Button variant="link" label={t('time.addManual')} onPress={() => openForm()} />
      </Row>
      {sessions.slice(0, visibleCount).map((session) => (
        <SessionRow key={session.id} session={session} onCorrect={() => openForm(session.id)} />
      ))}
      {isExpanded && sessions.length > visibleCount && (
        <Button
          variant="link"
          label={t('time.sessions.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.sm },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
