import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Screen } from './Screen';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useBack } from './useBack';

interface PageProps {
  readonly title: string;
  /** At the right of the header: a plain `Button`. */
  readonly action?: ReactNode;
  /** Stays at the top: a search field. */
  readonly toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: a `ButtonRow`. */
  readonly footer?: ReactNode;
  readonly testID?: string;
  /** For a page that a screen shows in its own place. Android's Back calls it too. */
  readonly onBack?: () => void;
  readonly children?: ReactNode;
}

function Scaffold(props: PageProps): ReactNode {
  const { title, action, toolbar, footer, testID, onBack, children } = props;
  const navigation = useNavigation();
  useBack(onBack);
  return (
    <Screen testID={testID}>
      <View style={styles.header}>
        <Touchable
          aria-label="back"
          onPress={onBack ?? (() => navigation.goBack())}
          style={styles.back}
        >
          <Text>{'<'}</Text>
        </Touchable>
        <Text role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {toolbar}
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Screen>
  );
}

export function Page({ children, ...scaffold }: PageProps): ReactNode {
  return (
    <Scaffold {...scaffold}>
      <ScrollView focusable keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Scaffold>
  );
}

type ListPageProps<T> = Omit<PageProps, 'children'> & FlatListProps<T>;

/** A page whose rows are drawn only as they scroll into view. */
export function ListPage<T>({
  title,
  action,
  toolbar,
  footer,
  testID,
  onBack,
  ...list
}: ListPageProps<T>): ReactNode {
  return (
    <Scaffold {...{ title, action, toolbar, footer, testID, onBack }}>
      <FlatList keyboardShouldPersistTaps="handled" initialNumToRender={16} {...list} />
    </Scaffold>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingVertical: SPACE.tight,
    paddingRight: SPACE.small,
    borderBottomWidth: 1,
    borderColor: theme.rule,
  },
  back: { paddingHorizontal: SPACE.gutter },
  // With large text, the action drops beneath rather than squeeze the title.
  title: { flex: 1, minWidth: '40%' },
  scroller: { outlineColor: theme.ink, outlineOffset: -2 },
  content: { paddingTop: SPACE.small, paddingBottom: SPACE.section },
  footer: { paddingVertical: SPACE.small, borderTopWidth: 1, borderColor: theme.rule },
}));
