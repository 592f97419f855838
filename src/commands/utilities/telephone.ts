import type { Result } from '../../domain/result';
import type { Launcher } from '../../runtime/core/context';
import { report } from '../../runtime/prompt/output';
import { contactsOf } from '../../runtime/utilities/contacts';
import { draftMessage, placeCall } from '../../runtime/utilities/telephone';
import { type Command, form } from '../command';
import { commandRow } from '../line/dispatch';
import { wordsOf } from '../line/words';
import type { Param } from '../params/param';
import { addressedMessage, callee, type Destination } from './recipients';

export const callCommand = reaching(callee, placeCall, {
  name: 'call',
  summary: 'ring someone',
  examples: ['call mum', 'call alex work', 'call 555-0142'],
});

export const msgCommand = reaching(addressedMessage, draftMessage, {
  name: 'msg',
  summary: 'draft a text message',
  examples: ['msg dad home by six', 'msg 555-0142'],
});

/** A command that reaches someone. Entered ahead of the contacts, it waits and is read again. */
function reaching(
  param: Param<Destination>,
  reach: (launcher: Launcher, number: string, message: string) => Result,
  record: Omit<Command, 'forms'>,
): Command {
  async function run(launcher: Launcher, to: Destination): Promise<void> {
    if ('number' in to) return report(launcher, reach(launcher, to.number, to.message));
    await contactsOf(launcher).done;
    commandRow(launcher, command, wordsOf(`${command.name} ${to.unreadText}`)).run?.();
  }
  const command = { ...record, forms: [form([param], run)] };
  return command;
}
