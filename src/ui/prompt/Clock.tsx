import { compact } from 'es-toolkit/array/compact';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { formatClock, formatDate } from '../../domain/time/format';
import type { Battery } from '../../ports/device';
import { arrivalCount } from '../../runtime/screen/front';
import { Numeral } from '../kit/Numeral';
import { Text } from '../kit/Text';
import { SPACE } from '../theme/metrics';
import { useTextScale } from '../theme/textScale';
import { useLauncher } from '../useLauncher';

export function Clock({ isCompact }: { readonly isCompact: boolean }): ReactNode {
  const launcher = useLauncher();
  const hasRoomForDate = useTextScale() <= 1;
  const { wallMs, zone } = launcher.now();
  const time = formatClock(wallMs, zone, launcher.ports.clock.formats());
  const date = formatDate(wallMs, zone);
  const arrival = arrivalCount(launcher);
  const [battery, setBattery] = useState<Battery | null>(null);

  // Android announces the level only at thresholds, so it is read each minute and on each return.
  useEffect(() => {
    const read = async (): Promise<void> => setBattery(await launcher.ports.device.battery());
    read().catch(() => setBattery(null));
  }, [launcher, time, arrival]);

  const level = battery && `${battery.percent}%`;
  if (isCompact) {
    return (
      <Text numberOfLines={1} style={styles.line}>
        {time}
        <Text size="small" tone="dim">
          {`  ${compact([hasRoomForDate && date, level]).join(' · ')}`}
        </Text>
      </Text>
    );
  }

  const [digits = time, halfOfDay] = time.split(' ');
  return (
    <View style={styles.block}>
      <View style={styles.time}>
        <Numeral>{digits}</Numeral>
        {halfOfDay ? <Text tone="dim">{halfOfDay}</Text> : null}
      </View>
      <Text size={hasRoomForDate ? 'body' : 'small'} tone="dim">
        {compact([date, level]).join(' · ')}
        {battery?.charging ? ' charging' : ''}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: SPACE.gutter, marginTop: SPACE.medium },
  block: { marginHorizontal: SPACE.gutter, marginTop: SPACE.section },
  time: { flexDirection: 'row', alignItems: 'baseline', columnGap: SPACE.small },
});
