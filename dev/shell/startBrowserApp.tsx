import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../../App';
import type { AppServices } from '../../src/types/services';
import { configureBarcodeDecoder } from './configureBarcodeDecoder';
import { PhoneFrame } from './PhoneFrame';
import { SingleTabGuard } from './SingleTabGuard';
import './shell.css';

const DESKTOP_MEDIA_QUERY = '(min-width: 600px) and (hover: hover)';

/** Mounts the app. A desktop window gets a phone frame, with `sidePanel` beside it. */
export function startBrowserApp(services: AppServices, sidePanel?: ReactNode): void {
  if (window.matchMedia(DESKTOP_MEDIA_QUERY).matches) {
    registerRootComponent(() => <PhoneFrame sidePanel={sidePanel} />);
    return;
  }

  configureBarcodeDecoder();
  registerRootComponent(() => (
    <SingleTabGuard>
      <App services={services} />
    </SingleTabGuard>
  ));
}
