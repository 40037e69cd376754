import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useHideSplashScreen } from '../../hooks/ui/useHideSplashScreen';
import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { Screen } from '../Screen';

interface MessageScreenProps {
  icon: IconName;
  title: string;
  message: string;
  /** A button under the message, which does not end this state. */
  action?: ButtonProps;
  sheet?: ReactNode;
  /** The buttons that lead out of this state. */
  children: ReactNode;
}

/** A full-screen state that blocks the app until the user acts. It needs no navigator. */
export function MessageScreen({ sheet, children, ...content }: MessageScreenProps) {
  useHideSplashScreen();
  useAnnouncement(content.title);

  return (
    <Screen footer={<ButtonRow>{children}</ButtonRow>}>
      <EmptyState tone="danger" {...content} />
      {sheet}
    </Screen>
  );
}
