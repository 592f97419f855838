import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';
import { expo, ROOT } from './expo';

const OXLINT = path.join(ROOT, 'node_modules/oxlint/bin/oxlint');
const LIST_UNDECLARED = ['--allow', 'all', '--warn', 'no-undef', '--format', 'json'];
/** As Gradle bundles a release. */
const EMBED = ['export:embed', '--platform', 'android', '--dev', 'false', '--minify', 'false'];
/** Assigned undeclared on purpose, inside a `try`. */
const INTENDED = ['regeneratorRuntime'];

const span = z.object({ offset: z.number(), length: z.number() });
const lintReport = z.object({
  diagnostics: z.array(z.object({ labels: z.array(z.object({ span })) })),
});

/**
 * Tree shaking deletes an exported variable that nobody reads, and leaves the lines that assign it.
 * Those then throw, in a release only.
 */
export function checkShaking(folder: string): void {
  const file = path.join(folder, 'bundle.js');
  expo(ROOT, ...EMBED, '--entry-file', 'index.ts', '--bundle-output', file);
  const report = execFileSync(process.execPath, [OXLINT, ...LIST_UNDECLARED, file], {
    cwd: folder,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const uses = lintReport.parse(JSON.parse(report)).diagnostics.flatMap(({ labels }) => labels);
  assert.ok(uses.length > 0, 'the linter has read the bundle, which uses many globals');

  const code = readFileSync(file);
  const assigned = uses.flatMap(({ span: { offset, length } }) => {
    const withOperator = code.toString('utf8', offset, offset + length + ' = '.length);
    return withOperator.match(/^(\S+) = $/)?.[1] ?? [];
  });
  const lost = assigned.filter((name) => !INTENDED.includes(name));
  assert.equal(lost.length, 0, `tree shaking deleted ${lost.join(', ')}: a release would throw`);
  console.log('tree shaking: every variable that the bundle assigns is still declared');
}
