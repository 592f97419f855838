import './page.css';
import type { ReactElement } from 'react';
import { CommitSignal } from './CommitSignal';
import { Frame } from './frame/Frame';
import { SimulatorContext } from './hooks';
import { Panel } from './panel/Panel';
import type { Simulator } from './simulator';

export function Page({ simulator }: { simulator: Simulator }): ReactElement {
  return (
    <SimulatorContext value={simulator}>
      <div className="page">
        <Frame />
        <Panel />
      </div>
      <CommitSignal />
    </SimulatorContext>
  );
}
