import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod/mini';
import { expo, ROOT } from './expo';

const BYTECODE_LIMIT_BYTES = 3_500_000;
const sourceMap = z.object({ sources: z.array(z.string()) });

export function checkBundle(folder: string): void {
  expo(ROOT, 'export', '--platform', 'android', '--source-maps', '--output-dir', folder);
  const bundles = path.join(folder, '_expo/static/js/android');
  const [name, ...others] = readdirSync(bundles).filter((file) => file.endsWith('.hbc'));
  assert.ok(name && others.length === 0, 'the export is one file of bytecode');
  const bytecode = path.join(bundles, name);

  const { sources } = sourceMap.parse(JSON.parse(readFileSync(`${bytecode}.map`, 'utf8')));
  assert.ok(sources.includes('/src/android/ports.ts'), 'the bundle holds the Android ports');
  const standIns = sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
  assert.equal(standIns.length, 0, `the bundle holds ${standIns.join(', ')}`);

  const { size } = statSync(bytecode);
  const sizeText = `${size} bytes of bytecode, of ${BYTECODE_LIMIT_BYTES} allowed`;
  assert.ok(size <= BYTECODE_LIMIT_BYTES, sizeText);
  console.log(`bundle: ${sources.length} files, none from dev/ or test/; ${sizeText}`);
}
