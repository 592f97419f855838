import { compact } from '../../domain/matching/fold';
import type { Launcher } from '../../runtime/core/context';
import { isPro, proLine } from '../../runtime/entitlement/pro';
import { isWorking, permissionLine } from '../../runtime/permissions';
import { type Line, print } from '../../runtime/prompt/output';
import { askWhich } from '../../runtime/prompt/questions';
import { type Command, type Form, usageOf } from '../command';
import { type FormReading, readArguments } from './arguments';
import { attempt } from './attempt';
import type { Suggestion } from './suggestion';
import type { Words } from './words';

export interface CommandRow extends Suggestion {
  /** The arguments are all there, whether or not they can be used. */
  readonly isComplete: boolean;
}

/** What Enter will do with a line that begins with this command's name. */
export function commandRow(launcher: Launcher, command: Command, words: Words): CommandRow {
  const read = readArguments(launcher, command, words);
  const row = { isComplete: read !== null, echoes: true };
  const forms = read ? [read.form] : formsBegun(command, words);
  const gate = closedGate(launcher, forms, read);
  if (gate)
    return { ...row, text: words.slice(0), note: gate.text, run: () => print(launcher, gate) };
  if (!read) {
    const usages = forms.map((form) => `usage: ${usageOf(command, form)}`);
    const withArguments = forms.findIndex((form) => form.params.length > 0);
    const text = usages[Math.max(0, withArguments)] ?? command.name;
    const completion = words.count === 1 ? `${command.name} ` : undefined;
    return { ...row, text, completion, run: () => print(launcher, ...usages) };
  }

  const run = (): void => carryOut(launcher, command, read);
  const { reading } = read;
  if (reading.kind === 'refused') return { ...row, text: reading.reply.text, run };
  if (reading.kind !== 'value') return { ...row, text: words.slice(0), note: 'choose which', run };
  const text = `${command.name} ${reading.shown}`.trim();
  const note = reading.shown ? undefined : command.summary;
  return { ...row, text, note, entries: reading.entries, run };
}

/** "detox add" can only become the form that begins with "add". */
function formsBegun({ forms }: Command, words: Words): readonly Form[] {
  const keyword = compact(words.slice(1, 2));
  const begun = forms.filter(({ params }) => params[0]?.usage === keyword);
  return begun.length > 0 ? begun : forms;
}

/** `Pro feature` comes before any check of the arguments. */
function closedGate(
  launcher: Launcher,
  forms: readonly Form[],
  read: FormReading | null,
): Line | null {
  if (forms.some((form) => form.paid) && !isPro(launcher)) return proLine(launcher);
  const needs = read?.form.needs;
  return needs && !isWorking(launcher, needs) ? permissionLine(launcher, needs) : null;
}

function carryOut(launcher: Launcher, command: Command, { form, reading }: FormReading): void {
  if (reading.kind === 'value') {
    attempt(launcher, () => form.run(launcher, ...reading.value));
  } else if (reading.kind === 'refused') {
    print(launcher, reading.reply);
  } else if (reading.kind === 'ambiguous') {
    askWhich(
      launcher,
      command.name,
      reading.options.map((option) => ({
        text: option.text,
        run: () => carryOut(launcher, command, { form, reading: option.read() }),
      })),
    );
  }
}
