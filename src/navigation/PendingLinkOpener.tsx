import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { setPendingLink, usePendingLinkStore } from '../stores/pendingLinkStore';

/** Opens a link on top of the current screen, so an open form keeps its content. */
export function PendingLinkOpener() {
  const navigation = useNavigation();
  const url = usePendingLinkStore((state) => state.url);

  useEffect(() => {
    if (!url) return;
    setPendingLink(null);
    navigation.dispatch(StackActions.push('LabelLink', { url }));
  }, [navigation, url]);

  return null;
}
