import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isPro } from '../../runtime/entitlement/pro';
import { coverageLines, ruleProblems } from '../../runtime/restrictions/status';
import { Row } from '../kit/Row';
import { CollectionPage, type Member } from '../settings/CollectionPage';
import { useLauncher } from '../useLauncher';

interface Props {
  readonly title: string;
  readonly hint: string;
  readonly members: readonly Member[];
  readonly addLabel: string;
  readonly onAdd: () => void;
}

/** Schedules or limits, and whatever keeps them from working. Only adding one takes Pro. */
export function RulesPage({ addLabel, onAdd, ...page }: Props): ReactNode {
  const launcher = useLauncher();
  const navigation = useNavigation();
  const problems =
    page.members.length > 0 ? [...ruleProblems(launcher), ...coverageLines(launcher)] : [];
  const add = isPro(launcher)
    ? { label: addLabel, onPress: onAdd }
    : { label: 'Pro feature: see Pro', onPress: () => navigation.navigate('Paywall') };
  return (
    <CollectionPage {...page} add={add}>
      {problems.map(({ text, hint, onTap }) => (
        <Row key={text} mark="!" label={text} detail={hint} onPress={onTap} />
      ))}
    </CollectionPage>
  );
}
