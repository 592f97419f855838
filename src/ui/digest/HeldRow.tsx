import { memo, type ReactNode } from 'react';
import { lineUnder } from '../../domain/digest/content';
import type { HeldItem } from '../../domain/digest/held';
import { Row } from '../kit/Row';

interface Props {
  readonly item: HeldItem;
  readonly time: string;
  readonly onOpen: (item: HeldItem) => void;
}

/** Shows every line in full, since this may be the only copy. */
export const HeldRow = memo(function HeldRow({ item, time, onOpen }: Props): ReactNode {
  const { title } = item.latest;
  const lines = item.lines.map((line) => lineUnder(title, line));
  const [first = '', ...rest] = [title ?? '', ...lines].filter(Boolean);
  return <Row label={first} value={time} detail={rest.join('\n')} onPress={() => onOpen(item)} />;
});
