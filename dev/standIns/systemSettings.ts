export async function showSystemSettingsNotice(): Promise<void> {
  window.alert('On a phone, this opens the system settings for Benchtag.');
}
