import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  readonly when: boolean;
  readonly testID?: string;
  readonly children: ReactNode;
}

const HIDDEN = { display: 'none' } as const;

/** Hides without unmounting, for what comes and goes with a keystroke and has no time to be built. */
export const Shown = memo(function Shown({ when, testID, children }: Props): ReactNode {
  return (
    <View testID={when ? testID : undefined} style={when ? undefined : HIDDEN}>
      {children}
    </View>
  );
});
