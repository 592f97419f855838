import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ButtonRow } from '../kit/Button';
import { Note } from '../kit/Note';
import { SPACE } from '../theme/metrics';

export interface StepProps {
  readonly onDone: () => void;
}

interface Props {
  readonly title: string;
  readonly buttons: ReactNode;
  readonly children: ReactNode;
}

export function Step({ title, buttons, children }: Props): ReactNode {
  return (
    <>
      <ScrollView focusable>
        <View style={styles.content}>
          <Note role="heading" size="large" tone="ink">
            {title}
          </Note>
          {children}
        </View>
      </ScrollView>
      <View style={styles.footer}>
        <ButtonRow>{buttons}</ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingBottom: SPACE.section },
  footer: { paddingVertical: SPACE.small, borderTopWidth: 1, borderColor: theme.rule },
}));
