import type { ProfileKind, Roles } from '../apps/facts';

const AUTHENTICATORS = [
  'com.authy.authy',
  'com.azure.authenticator',
  'com.bankid.bus',
  'com.beemdevelopment.aegis',
  'com.bitwarden.authenticator',
  'com.duosecurity.duomobile',
  'com.google.android.apps.authenticator2',
  // Play services shows Google's "Is it you trying to sign in?".
  'com.google.android.gms',
  'com.lastpass.authenticator',
  'com.okta.android.auth',
  'com.rsa.securidapp',
  'com.twofasapp',
  'com.yubico.yubioath',
  'io.ente.auth',
  'org.fedorahosted.freeotp',
  'prod.com.pingidentity.pingid',
];

const PASSWORD_MANAGERS = [
  'com.agilebits.onepassword',
  'com.callpod.android_apps.keeper',
  'com.dashlane',
  'com.kunzisoft.keepass.free',
  'com.kunzisoft.keepass.libre',
  'com.lastpass.lpandroid',
  'com.nordpass.android.app.password.manager',
  'com.onepassword.android',
  'com.x8bit.bitwarden',
  'io.enpass.app',
  'keepass2android.keepass2android',
  'proton.android.pass',
];

const WALLETS = [
  'com.google.android.apps.nbu.paisa.user',
  'com.google.android.apps.walletnfcrel',
  'com.samsung.android.spay',
];

// Android has no role for these kinds of app, so they are known by name.
const WELL_KNOWN = new Set([...AUTHENTICATORS, ...PASSWORD_MANAGERS, ...WALLETS]);

/** Whether an app's notifications are allowed until the user says otherwise. */
export function isEssential(packageName: string, profileKind: ProfileKind, roles: Roles): boolean {
  return (
    profileKind === 'work' ||
    WELL_KNOWN.has(packageName) ||
    [roles.sms, roles.calendars, roles.maps].some((role) => role.includes(packageName))
  );
}
