import { create } from 'zustand';

/** The label link that waits for an account to open. */
export const usePendingLinkStore = create<{ url: string | null }>(() => ({ url: null }));

export function setPendingLink(url: string | null): void {
  usePendingLinkStore.setState({ url });
}
