import { createContext, useContext } from 'react';

export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;
type AppearanceSetting = (typeof APPEARANCE_SETTINGS)[number];

interface AppearanceState {
  appearance: AppearanceSetting;
  setAppearance: (appearance: AppearanceSetting) => void;
}

export const AppearanceContext = createContext<AppearanceState | null>(null);

export function useAppearanceSetting(): AppearanceState {
  const state = useContext(AppearanceContext);
  if (!state) throw new Error('useAppearanceSetting requires a UiProvider');
  return state;
}
