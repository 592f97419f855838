import type { PostedNotification } from './facts';

/**
 * Whether a call or an alarm is ringing or running right now. The category alone does not tell:
 * "call ended" and "alarm set for 07:00" carry it too, and linger in the shade.
 */
export function isLiveCallOrAlarm(notification: PostedNotification): boolean {
  const { category, hasFullScreenIntent, isOngoing, isForegroundService } = notification;
  const isRunning = isOngoing || isForegroundService;
  if (category === 'call' || category === 'alarm') return isRunning || hasFullScreenIntent;
  // Many apps ring without naming a category.
  return category === null && isRunning && hasFullScreenIntent;
}
