import { expect, test } from '@playwright/test';
import type { Language } from '../../../protocol/languages';
import type { TestAccount } from '../../support/testServer';
import type { Device } from '../support/device';
import type { TestSite } from '../support/testSite';

export interface TourContext {
  device: Device;
  site: TestSite;
  account: TestAccount;
  /** The browser's language. Actions find controls by translation key, so a tour runs in any language. */
  language: Language;
}

export type TourAction = (context: TourContext) => Promise<unknown>;

export interface TourStop {
  /** The file name under src/screens, without "Screen.tsx". */
  screen: string;
  state: string;
  /** Lead here from the previous stop. The last one waits for something that identifies this stop. */
  actions: TourAction[];
}

export function defineStop(screen: string, state: string, ...actions: TourAction[]): TourStop {
  return { screen, state, actions };
}

export async function runTour(
  stops: TourStop[],
  context: TourContext,
  inspectStop: (name: string) => Promise<void>,
): Promise<void> {
  for (const { screen, state, actions } of stops) {
    const name = `${screen}, ${state}`;
    await test.step(name, async () => {
      for (const runAction of actions) await runAction(context);
      await expect(context.device.page.locator('[aria-busy=true]:visible')).toHaveCount(0);
      await inspectStop(name);
    });
  }
}
