import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { CrashBoundary } from '../components/account/CrashBoundary';
import { InterruptedPickRecovery } from '../components/photos/InterruptedPickRecovery';
import { useHideSplashScreen } from '../hooks/ui/useHideSplashScreen';
import { BagCheckScreen } from '../screens/BagCheckScreen';
import { BagScannerScreen } from '../screens/BagScannerScreen';
import { BlankLabelsScreen } from '../screens/BlankLabelsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DueScreen } from '../screens/DueScreen';
import { LabelLinkScreen } from '../screens/LabelLinkScreen';
import { LabelScreen } from '../screens/LabelScreen';
import { LabelSelectionScreen } from '../screens/LabelSelectionScreen';
import { EntryDetailScreen } from '../screens/EntryDetailScreen';
import { EntryEditorScreen } from '../screens/EntryEditorScreen';
import { PhotoMarkupScreen } from '../screens/PhotoMarkupScreen';
import { MeterScreen } from '../screens/MeterScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProjectDetailScreen } from '../screens/ProjectDetailScreen';
import { ProjectFormScreen } from '../screens/ProjectFormScreen';
import { ProjectPartsScreen } from '../screens/ProjectPartsScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { ReassemblyOrderScreen } from '../screens/ReassemblyOrderScreen';
import { ReassemblyScannerScreen } from '../screens/ReassemblyScannerScreen';
import { ReassemblyScreen } from '../screens/ReassemblyScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TagManagerScreen } from '../screens/TagManagerScreen';
import { TaskDetailScreen } from '../screens/TaskDetailScreen';
import { TaskFormScreen } from '../screens/TaskFormScreen';
import { TaskImportScreen } from '../screens/TaskImportScreen';
import { TimeOverviewScreen } from '../screens/TimeOverviewScreen';
import { TimeSessionFormScreen } from '../screens/TimeSessionFormScreen';
import { SyncIssuesScreen } from '../screens/SyncIssuesScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useNavigationTheme } from '../theme';
import type { RootStackParamList } from '../types/navigation';
import { PendingLinkOpener } from './PendingLinkOpener';

const Stack = createNativeStackNavigator<RootStackParamList>();

// The iOS back swipe would compete with swiping between photos and dragging on them.
const PHOTO_VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

interface RootNavigatorProps {
  hasAccount: boolean;
  /** While this is set, the welcome page replaces Sign-in as the initial route. */
  onDismissWelcome?: () => void;
}

/** The first screen of each group is its initial route. */
export function RootNavigator({ hasAccount, onDismissWelcome }: RootNavigatorProps) {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  useHideSplashScreen();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={({ children, navigation }) => (
          <CrashBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
            {children}
          </CrashBoundary>
        )}
      >
        {hasAccount ? (
          <Stack.Group>
            <Stack.Screen name="Projects" component={ProjectsScreen} />
            <Stack.Screen name="Due" component={DueScreen} />
            <Stack.Screen name="Meter" component={MeterScreen} />
            <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
            <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
            <Stack.Screen
              name="TaskForm"
              component={TaskFormScreen}
              // From iOS 26, swiping anywhere goes back, which would take over a drag of the progress slider.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="TaskImport" component={TaskImportScreen} />
            <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
            <Stack.Screen name="TimeOverview" component={TimeOverviewScreen} />
            <Stack.Screen name="TimeSessionForm" component={TimeSessionFormScreen} />
            <Stack.Screen name="Label" component={LabelScreen} />
            <Stack.Screen name="LabelSelection" component={LabelSelectionScreen} />
            <Stack.Screen name="BlankLabels" component={BlankLabelsScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="Reassembly" component={ReassemblyScreen} />
            <Stack.Screen name="ReassemblyOrder" component={ReassemblyOrderScreen} />
            <Stack.Screen name="ReassemblyScanner" component={ReassemblyScannerScreen} />
            <Stack.Screen name="BagScanner" component={BagScannerScreen} />
            <Stack.Screen name="BagCheck" component={BagCheckScreen} />
            <Stack.Screen name="LabelLink" component={LabelLinkScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
            <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
            <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={PHOTO_VIEWER_OPTIONS} />
            <Stack.Screen name="PhotoMarkup" component={PhotoMarkupScreen} options={PHOTO_VIEWER_OPTIONS} />
            <Stack.Screen name="ProjectParts" component={ProjectPartsScreen} />
            <Stack.Screen name="TagManager" component={TagManagerScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            {onDismissWelcome && (
              <Stack.Screen name="Welcome">
                {(props) => <WelcomeScreen {...props} onDismiss={onDismissWelcome} />}
              </Stack.Screen>
            )}
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      {hasAccount && <InterruptedPickRecovery />}
      {hasAccount && <PendingLinkOpener />}
    </NavigationContainer>
  );
}
