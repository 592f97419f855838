import type * as ExpoBattery from 'expo-battery';
import type { Battery } from '../ports/device';

export async function readBattery(battery: typeof ExpoBattery): Promise<Battery | null> {
  const { batteryLevel, batteryState } = await battery.getPowerStateAsync();
  if (batteryLevel < 0) return null;
  const { CHARGING, FULL } = battery.BatteryState;
  return {
    percent: Math.round(batteryLevel * 100),
    charging: batteryState === CHARGING || batteryState === FULL,
  };
}
