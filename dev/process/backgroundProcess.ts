import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, mkdirSync, openSync, readFileSync} from 'node:fs';
import {constants} from 'node:os';
import path from 'node:path';
import {LOG_DIRECTORY, PROJECT_DIRECTORY} from './paths';
import {SetupError} from './runScript';
import {waitUntil} from './waitUntil';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface BackgroundProcessOptions {
  /** Names the process in error messages, and its log file. */
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
  /** The output that tells that the process accepts requests. */
  readyText: string;
  /** The output that tells that the start failed, although the process keeps running. */
  failureText?: string;
}

export interface BackgroundProcess {
  logPath: string;
  /** Rejects when the process exits without a call of `stop`. */
  waitForFailure(): Promise<never>;
  stop(): Promise<void>;
}

const stopFunctions = new Set<() => Promise<void>>();

function stopAllProcesses(): Promise<void[]> {
  return Promise.all([...stopFunctions].map(stop => stop()));
}

TERMINATION_SIGNALS.forEach(signal => {
  process.on(signal, async () => {
    await stopAllProcesses();
    process.exit(128 + constants.signals[signal]);
  });
});
process.on('exit', stopAllProcesses);

/**
 * Starts a server with its output in a log file, and stops it when this process ends. The server
 * stays in the terminal's process group, so Ctrl-C reaches it even if this process is killed.
 */
export async function startBackgroundProcess(
  options: BackgroundProcessOptions,
): Promise<BackgroundProcess> {
  const logPath = path.join(LOG_DIRECTORY, `${options.name}.log`);
  mkdirSync(LOG_DIRECTORY, {recursive: true});
  const logFile = openSync(logPath, 'w');
  const child = spawn(options.command, options.args, {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, ...options.env},
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exited = once(child, 'exit');

  async function stopProcess(): Promise<void> {
    if (!child.killed) {
      child.kill('SIGINT');
    }
    await exited;
    stopFunctions.delete(stopProcess);
  }
  stopFunctions.add(stopProcess);

  function createError(problem: string): SetupError {
    return new SetupError(`The ${options.name} process ${problem}. See ${logPath}`);
  }

  function waitForFailure(): Promise<never> {
    return new Promise((_resolve, reject) => {
      exited.then(([exitCode, signal]) => {
        if (!child.killed && signal !== 'SIGINT') {
          reject(createError(`exited with ${exitCode ?? signal}`));
        }
      }, reject);
    });
  }

  function checkReadiness(): boolean {
    const output = readFileSync(logPath, 'utf8');
    if (options.failureText !== undefined && output.includes(options.failureText)) {
      throw createError(`reported "${options.failureText}"`);
    }
    return output.includes(options.readyText);
  }

  const polling = new AbortController();
  try {
    const isReady = await Promise.race([
      waitUntil(checkReadiness, {
        timeoutMs: START_TIMEOUT_MS,
        pollIntervalMs: POLL_INTERVAL_MS,
        signal: polling.signal,
      }),
      waitForFailure(),
    ]);
    if (!isReady) {
      throw createError(`was not ready after ${START_TIMEOUT_MS} ms`);
    }
  } catch (error) {
    polling.abort();
    await stopProcess();
    throw error;
  }
  return {logPath, waitForFailure, stop: stopProcess};
}
