import type { ProfileKind, Roles } from '../apps/facts';
import { tidy } from '../matching/fold';
import { hasOneTimeCode } from './codes';
import { allTextOf, charactersIn, contentOf } from './content';
import type { PostedNotification } from './facts';
import { MAX_HELD_CHARACTERS, MAX_HELD_LINES } from './held';
import { hasPassingWord } from './words';

/** What is known of the app that posted a notification. */
interface Sender {
  /** Null when the profile is not one that Android lists. */
  readonly profileKind: ProfileKind | null;
  readonly isAllowed: boolean;
  readonly hasLauncherIcon: boolean;
}

interface Filter {
  readonly roles: Roles;
  readonly passingWords: readonly string[];
  /** What this phone shows in place of a one-time code. */
  readonly redactionText: string | null;
}

type PassReason =
  | 'allowed'
  | 'private'
  | 'system'
  | 'urgent'
  | 'ongoing'
  | 'unreadable'
  | 'tooLong'
  | 'redacted'
  | 'code'
  | 'word';

const URGENT_CATEGORIES = ['call', 'missed_call', 'voicemail', 'alarm', 'car_emergency'];
const ONGOING_CATEGORIES = ['transport', 'navigation', 'stopwatch', 'location_sharing'];
/** Manufacturers ship emergency alerts under package names of their own. */
const EMERGENCY_PACKAGE = /cellbroadcast|\.cmas|emergency/;
/** Android's own wording, for phones that do not say what theirs is. */
const USUAL_REDACTION_TEXT = 'Sensitive notification content hidden';

/** Whether all that the package posts is urgent, whatever the user chooses. */
export function isUrgentApp(packageName: string, roles: Roles): boolean {
  return (
    EMERGENCY_PACKAGE.test(packageName) ||
    [roles.diallers, roles.clocks, roles.emergency].some((role) => role.includes(packageName))
  );
}

function isUrgent(notification: PostedNotification, roles: Roles): boolean {
  return (
    notification.hasFullScreenIntent ||
    URGENT_CATEGORIES.includes(notification.category ?? '') ||
    isUrgentApp(notification.packageName, roles)
  );
}

function isOngoing(notification: PostedNotification): boolean {
  return (
    notification.isOngoing ||
    notification.isForegroundService ||
    notification.hasMediaSession ||
    !notification.isClearable ||
    ONGOING_CATEGORIES.includes(notification.category ?? '')
  );
}

function isRedacted(text: string, redactionText: string | null): boolean {
  const seen = tidy(text);
  const placeholders = [redactionText ?? '', USUAL_REDACTION_TEXT].map(tidy);
  return placeholders.some((placeholder) => placeholder !== '' && seen.includes(placeholder));
}

/** The one rule: why a notification stays in the shade, or null if it may be held. */
export function reasonToPass(
  notification: PostedNotification,
  sender: Sender,
  { roles, passingWords, redactionText }: Filter,
): PassReason | null {
  if (sender.isAllowed) return 'allowed';
  // Without the home role, private space is a profile that Android does not list.
  if (sender.profileKind === 'private' || sender.profileKind === null) return 'private';
  if (isUrgent(notification, roles)) return 'urgent';
  if (isOngoing(notification)) return 'ongoing';
  // An app without an icon can be neither allowed nor opened.
  const isSystem = !sender.hasLauncherIcon || notification.category === 'sys';
  if (isSystem || notification.packageName === roles.self) return 'system';

  const { lines } = contentOf(notification);
  // With neither title nor text it is drawn by its app, and holding it would keep nothing.
  if (lines.length === 0 && !notification.isGroupSummary) return 'unreadable';
  const text = allTextOf(notification);
  const characters = Math.max(text.length, charactersIn(lines));
  if (characters > MAX_HELD_CHARACTERS || lines.length > MAX_HELD_LINES) return 'tooLong';
  if (isRedacted(text, redactionText)) return 'redacted';
  if (hasOneTimeCode(text)) return 'code';
  return hasPassingWord(text, passingWords) ? 'word' : null;
}
