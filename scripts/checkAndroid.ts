import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle } from './android/bundle';
import { checkProject } from './android/project';

/** All that can be checked of the phone build without the Android SDK. */
async function checkAndroid(): Promise<void> {
  const scratch = mkdtempSync(path.join(tmpdir(), 'text-launcher-'));
  try {
    await checkProject(path.join(scratch, 'project'));
    checkBundle(path.join(scratch, 'bundle'));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

checkAndroid().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
