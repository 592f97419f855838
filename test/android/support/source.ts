import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../../../scripts/android/expo';

export const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');

export const filesIn = (folder, ending) =>
  readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(ending))
    .map((file) => path.join(folder, file));

/** The files' text as one, without comments. */
export const codeIn = (folder, ending) =>
  filesIn(folder, ending)
    .map(read)
    .join('\n')
    .replace(/\/\*\*[\s\S]*?\*\/|^\s*\/\/.*$/gm, '');

/** The first group of every match. */
export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** The comma-separated items from `start` up to the bracket that closes them. */
export function itemsFrom(text, start) {
  const items = [''];
  let depth = 0;
  for (const character of text.slice(start)) {
    if ('({'.includes(character)) depth += 1;
    if (')}'.includes(character)) depth -= 1;
    if (depth < 0) break;
    if (character === ',' && depth === 0) items.push('');
    else items[items.length - 1] += character;
  }
  return items.map((item) => item.trim()).filter(Boolean);
}
