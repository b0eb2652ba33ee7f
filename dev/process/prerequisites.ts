import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';
import {EMULATOR_HOST} from '../emulator/settings';
import {SetupError} from './runScript';

/** Returns the path of the first of `names` that is on PATH. */
export function findExecutable(...names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap(name => directories.map(directory => path.join(directory, name)))
    .find(candidatePath => existsSync(candidatePath));
}

export function checkEmulatorPrerequisites(): void {
  if (findExecutable('firebase') === undefined) {
    throw new SetupError(
      'The Firebase CLI (firebase) is not on PATH. Install it with: npm install -g firebase-tools',
    );
  }
  // macOS has a `java` on PATH even without a JDK, so its presence proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java (java) is not on PATH. The Firestore emulator needs a JDK.');
  }
}

export async function checkPortIsFree(port: number, serviceName: string): Promise<void> {
  const server = createServer().listen(port, EMULATOR_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    const problem = code === 'EADDRINUSE' ? 'is already in use' : `cannot be opened (${code})`;
    throw new SetupError(`Port ${port}, which the ${serviceName} needs, ${problem}.`);
  }
  await once(server.close(), 'close');
}
