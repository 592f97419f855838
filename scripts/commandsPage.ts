import { type Command, usageOf } from '../src/commands/command';
import { TOPICS } from '../src/commands/registry';
import { PERMISSIONS } from '../src/runtime/permissions';

export const COMMANDS_PAGE_PATH = 'docs/commands.md';

const INTRODUCTION = `# Commands

<!-- Written by \`npm run docs\` from the command records. -->

[The prompt](prompt.md) says how apps, durations, times and days are written.`;

export function commandsPage(): string {
  const sections = TOPICS.map(({ title, commands }) =>
    [
      `## ${title.charAt(0).toUpperCase()}${title.slice(1)}\n`,
      '| Usage | What it does | Examples |',
      '|---|---|---|',
      ...commands.map(toRow),
    ].join('\n'),
  );
  return `${[INTRODUCTION, ...sections].join('\n\n')}\n`;
}

function toRow(command: Command): string {
  const usages = command.forms.map((form) => {
    const gates = [form.paid && 'Pro', form.needs && PERMISSIONS[form.needs].title].filter(Boolean);
    return code(usageOf(command, form)) + (gates.length > 0 ? ` (${gates.join(', ')})` : '');
  });
  const examples = command.examples.map(code);
  return `| ${usages.join('<br>')} | ${command.summary} | ${examples.join('<br>')} |`;
}

function code(text: string): string {
  return `\`${text.replaceAll('|', '\\|')}\``;
}
