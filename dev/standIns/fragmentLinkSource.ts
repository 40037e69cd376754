import type { LinkSource } from '../../src/types/device';

// In the phone frame, the address bar belongs to the parent window.
const outerWindow = window.parent;

/** Clears the fragment, so that a reload does not open the link again. */
function takeFragment(): string {
  const { hash, pathname, search } = outerWindow.location;
  outerWindow.history.replaceState(null, '', pathname + search);
  return hash.slice(1);
}

/** A page cannot register a URL scheme, so a link goes into the fragment: `/#fixlog:entry/<id>`. */
export const fragmentLinkSource: LinkSource = {
  getInitialUrl: async () => takeFragment() || null,

  subscribe(listener) {
    const handleHashChange = () => listener(takeFragment());
    outerWindow.addEventListener('hashchange', handleHashChange);
    return () => outerWindow.removeEventListener('hashchange', handleHashChange);
  },
};
