import type { AndroidConfig } from 'expo/config-plugins';

export function mainFilter(...categories: string[]): AndroidConfig.Manifest.ManifestIntentFilter {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
    category: categories.map((name) => ({
      $: { 'android:name': `android.intent.category.${name}` },
    })),
  };
}
