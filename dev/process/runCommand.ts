import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {PROJECT_DIRECTORY} from './paths';

/** Runs a command in the project directory, on this terminal, and resolves to its exit code. */
export async function runCommand(command: string, args: string[]): Promise<number> {
  const child = spawn(command, args, {cwd: PROJECT_DIRECTORY, stdio: 'inherit'});
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
