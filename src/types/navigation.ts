import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PreprintedLabel } from './drafts';

export type ReassemblyScope = { projectId: string } | { taskId: string };

export type RootStackParamList = {
  Welcome: undefined;
  Privacy: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  Projects: undefined;
  Due: undefined;
  Meter: { projectId: string };
  ProjectForm: { projectId?: string; earlierProjectId?: string };
  ProjectDetail: { projectId: string };
  TaskForm: { projectId: string; taskId?: string };
  TaskImport: { projectId: string };
  TaskDetail: { taskId: string };
  TimeSessionForm: { taskId: string; sessionId?: string };
  TimeOverview: undefined;
  EntryEditor: {
    taskId: string;
    entryId?: string;
    recoveredPhotoUris?: string[];
    scannedLabel?: PreprintedLabel;
  };
  EntryDetail: { entryId: string };
  PhotoViewer: { entryId: string; attachmentId: string };
  PhotoMarkup: { entryId: string; attachmentId: string };
  ProjectParts: { projectId: string };
  Label: { entryId: string } | { entryIds: string[] };
  LabelSelection: { projectId: string } | { taskId: string };
  Reassembly: ReassemblyScope;
  ReassemblyOrder: ReassemblyScope;
  ReassemblyScanner: ReassemblyScope;
  BlankLabels: undefined;
  /** A blank label starts an entry in `taskId`. */
  Scanner: { taskId: string } | undefined;
  /** Returns a blank label to the editor with these parameters. */
  BagScanner: { taskId: string; entryId?: string };
  BagCheck: { projectId: string; scannedIds?: string[] };
  LabelLink: { url: string };
  Settings: undefined;
  TagManager: undefined;
  SyncIssues: undefined;
  Restore: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
