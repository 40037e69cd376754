import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackupSection } from '../components/backup/BackupSection';
import { Screen } from '../components/Screen';
import { AboutSection } from '../components/settings/AboutSection';
import { AccountActions } from '../components/settings/AccountActions';
import { AccountSection } from '../components/settings/AccountSection';
import { LanguageSection } from '../components/settings/LanguageSection';
import { PrivacySection } from '../components/settings/PrivacySection';
import { ScannerSection } from '../components/settings/ScannerSection';
import { SyncSection } from '../components/settings/SyncSection';
import { TagsSection } from '../components/settings/TagsSection';
import { ThemeSection } from '../components/settings/ThemeSection';
import { spacing } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <AccountSection />
      <SyncSection onOpenIssues={() => navigation.navigate('SyncIssues')} />
      <BackupSection onOpenRestore={() => navigation.navigate('Restore')} />
      <TagsSection onOpenTags={() => navigation.navigate('TagManager')} />
      <ScannerSection />
      <ThemeSection />
      <LanguageSection />
      <PrivacySection onOpenPrivacy={() => navigation.navigate('Privacy')} />
      <AboutSection />
      <View style={styles.accountActions}>
        <AccountActions onDeleteAccount={() => navigation.navigate('DeleteAccount')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ accountActions: { marginTop: spacing.lg } });
