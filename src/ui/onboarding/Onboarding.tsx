import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { finishOnboarding } from '../../runtime/onboarding';
import { isWorking } from '../../runtime/permissions';
import { Button } from '../kit/Button';
import { Screen } from '../kit/Screen';
import { Text } from '../kit/Text';
import { useBack } from '../kit/useBack';
import { SPACE } from '../theme/metrics';
import { useLauncher } from '../useLauncher';
import { DigestStep } from './DigestStep';
import { HomeStep } from './HomeStep';
import { PermissionsStep } from './PermissionsStep';

const STEPS = [HomeStep, PermissionsStep, DigestStep];

export function Onboarding(): ReactNode {
  const launcher = useLauncher();
  // Becoming the home app starts a new activity, which must not begin again at the welcome.
  const [index, setIndex] = useState(() => (isWorking(launcher, 'home') ? 1 : 0));
  useBack(index > 0 ? () => setIndex(index - 1) : undefined);
  const CurrentStep = STEPS[index] ?? HomeStep;
  const finish = (): void => finishOnboarding(launcher);

  return (
    <Screen testID="onboarding">
      <View style={styles.header}>
        <Text size="small" tone="dim">
          step {index + 1} of {STEPS.length}
        </Text>
        <Button kind="plain" label="skip" spoken="skip the whole setup" onPress={finish} />
      </View>
      <CurrentStep onDone={index + 1 < STEPS.length ? () => setIndex(index + 1) : finish} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACE.tight,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.small,
  },
});
