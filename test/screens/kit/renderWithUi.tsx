import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { UiProvider } from '../../../src/components/UiProvider';
import { ServicesContext } from '../../../src/hooks/useServices';
import type { AppServices } from '../../../src/types/services';

/** Renders `element` with only the services that the component kit uses. */
export async function renderWithUi(element: ReactElement, overrides: Partial<AppServices> = {}) {
  const services = { clock: Date, preferences: { getItem: async () => null }, ...overrides };
  render(
    <ServicesContext value={services as AppServices}>
      <UiProvider>{element}</UiProvider>
    </ServicesContext>,
  );
  // Flushes the promises that load the fonts and the appearance setting.
  await act(async () => {});
}

export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}
