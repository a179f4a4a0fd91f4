import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '..');

const CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI without network access. Rejects with its stderr on a non-zero exit status. */
export async function runExpoCli(
  cliArguments: string[],
  workingDirectory = REPOSITORY_DIRECTORY,
): Promise<void> {
  await promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: workingDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
