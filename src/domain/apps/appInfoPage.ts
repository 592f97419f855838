/** The intent for Android's own page about a package. */
export function appInfoPage(packageName: string): { action: string; uri: string } {
  return { action: 'android.settings.APPLICATION_DETAILS_SETTINGS', uri: `package:${packageName}` };
}
