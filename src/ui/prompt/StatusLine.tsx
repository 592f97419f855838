import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { submit } from '../../commands/line/submit';
import { spoken } from '../../domain/apps/entries';
import { statusOf } from '../../runtime/status';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';
import { useLauncher } from '../useLauncher';
import { inLineOrder } from './inLineOrder';

/** Shown only while something runs or cannot work. A tap prints the whole of it. */
export function StatusLine({ isCompact }: { readonly isCompact: boolean }): ReactNode {
  const launcher = useLauncher();
  const { running, problems } = statusOf(launcher);
  const summary = uniq([...running, ...problems].map(({ text }) => text)).join(' · ');
  if (!summary) return null;
  return (
    <Touchable
      testID="status"
      aria-label={`status: ${spoken(summary)}`}
      onPress={() => submit(launcher, 'status')}
      style={styles.status}
    >
      <Text size="small" numberOfLines={isCompact ? 1 : 2}>
        {inLineOrder(problems.length > 0 ? `! ${summary}` : summary)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    maxWidth: '100%',
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.tight,
    // The lower half of its touch target is blank, and serves as part of the gap beneath.
    marginBottom: -SPACE.gutter,
  },
});
