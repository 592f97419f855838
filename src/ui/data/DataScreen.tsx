import type { ReactNode } from 'react';
import { submit } from '../../commands/line/submit';
import { returnToPrompt } from '../../runtime/screen/requests';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { useLauncher } from '../useLauncher';

const DETAILS = {
  export: 'Saves settings, app choices, schedules and screen time to one file.',
  import: 'Reads such a file, and asks before it replaces anything.',
  reset: 'Erases everything, once you have typed "reset".',
};

export function DataScreen(): ReactNode {
  const launcher = useLauncher();

  // Each asks its question, and gives its answer, at the prompt.
  function run(command: string): void {
    returnToPrompt(launcher);
    submit(launcher, command);
  }

  return (
    <Page title="your data">
      <Note>
        Everything stays on this phone, and is left out of Android's backups. To move to a new
        phone, export here and import there.
      </Note>
      {Object.entries(DETAILS).map(([command, detail]) => (
        <Row key={command} label={command} detail={detail} onPress={() => run(command)} />
      ))}
    </Page>
  );
}
