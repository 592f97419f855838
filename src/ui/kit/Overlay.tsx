import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Numeral } from './Numeral';
import { Screen } from './Screen';
import { Text } from './Text';

interface Props {
  /** The one large figure: "5", "10m up", "29d". */
  readonly numeral?: string;
  readonly spokenNumeral?: string;
  /** Usually the app's name. */
  readonly title: string;
  readonly spokenTitle?: string;
  readonly details?: readonly string[];
  readonly testID: string;
  /** `ButtonRow`s. Put the way out last, nearest the thumb. */
  readonly children: ReactNode;
}

export function Overlay(props: Props): ReactNode {
  const { numeral, spokenNumeral, title, spokenTitle = title, details = [], testID } = props;
  return (
    <Screen role="dialog" aria-modal aria-label={spokenTitle} testID={testID}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.message}>
          {numeral ? <Numeral spoken={spokenNumeral}>{numeral}</Numeral> : null}
          <Text role="heading" aria-label={spokenTitle} size="large" numberOfLines={3}>
            {title}
          </Text>
          {details.map((detail) => (
            <Text key={detail} tone="dim">
              {detail}
            </Text>
          ))}
        </View>
        {props.children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACE.gutter },
  message: { flexGrow: 1, justifyContent: 'center', rowGap: SPACE.tight, padding: SPACE.gutter },
});
