import { compact } from '../../domain/matching/fold';
import type { Launcher } from '../../runtime/core/context';
import { type Line, print } from '../../runtime/prompt/output';
import { fillPrompt } from '../../runtime/screen/requests';
import { type Command, form, usageOf } from '../command';
import { type Param, refused, startingWith, value } from '../params/param';

export interface Topic {
  readonly title: string;
  readonly commands: readonly Command[];
}

const BASICS: readonly Line[] = [
  { text: '<app>', hint: 'a few letters open it' },
  { text: '<app> 10m', hint: 'with a reminder' },
  { text: '?<text>', hint: 'search the web' },
];

function explain(launcher: Launcher, command: Command): void {
  print(
    launcher,
    `${command.name}: ${command.summary}`,
    ...command.forms.map((way) => ({ text: usageOf(command, way), hint: way.paid && 'Pro' })),
    {
      text: 'for example',
      items: command.examples.map((text) => ({ text, onTap: () => fillPrompt(launcher, text) })),
    },
  );
}

/** Takes the topics late, since it is in one of them. */
export function helpCommand(topics: () => readonly Topic[]): Command {
  const commands = (): Command[] => topics().flatMap((topic) => topic.commands);
  const commandName: Param<Command> = {
    usage: '<command>',
    maxWords: 1,
    read(_, text) {
      const command = commands().find(({ name }) => name === compact(text));
      return command ? value(command, command.name) : refused(`no command: ${text}`);
    },
    complete: (_, text) =>
      startingWith(
        text,
        commands().map(({ name }) => name),
      ),
  };
  const listTopics = (launcher: Launcher): void => {
    const lines = topics().map((topic) => ({
      text: topic.title,
      items: topic.commands.map((command) => ({
        text: command.name,
        onTap: () => explain(launcher, command),
      })),
    }));
    print(launcher, ...BASICS, ...lines);
  };
  return {
    name: 'help',
    summary: 'list the commands, or explain one',
    forms: [form([], listTopics), form([commandName], explain)],
    examples: ['help', 'help pause'],
  };
}
