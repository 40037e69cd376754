import { create } from 'zustand';

export interface Toast {
  message: string;
  kind?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
  timeoutMs?: number;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. The toast stays visible across navigation. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
