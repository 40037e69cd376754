import { useEffect } from 'react';
import { isLabelLink } from '../../services/labels/labelCodes';
import { setPendingLink } from '../../stores/pendingLinkStore';
import { useServices } from '../useServices';

/** Records label links. Call it in a component that stays mounted through sign-in. */
export function useLinkListener(): void {
  const { links, crashReporter } = useServices();
  useEffect(() => {
    function receiveUrl(url: string | null): void {
      if (url && isLabelLink(url)) setPendingLink(url);
    }
    links.getInitialUrl().then(receiveUrl, (error) => crashReporter.reportError(error));
    return links.subscribe(receiveUrl);
  }, [links, crashReporter]);
}
