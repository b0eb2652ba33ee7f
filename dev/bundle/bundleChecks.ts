import {statSync} from 'node:fs';
import path from 'node:path';

export const MAX_ANDROID_BYTECODE_KB = 3_900;

export function getFileSizeKb(filePath: string): number {
  return Math.ceil(statSync(filePath).size / 1024);
}

/** `sources` are the absolute paths in a Metro source map. */
export function assertNoDevSources(sources: string[], projectRoot: string): void {
  const devSources = sources
    .map(source => path.relative(projectRoot, source))
    .filter(source => source.startsWith(`dev${path.sep}`));
  if (devSources.length > 0) {
    throw new Error(`The release bundle holds development code: sources=${devSources.join(', ')}`);
  }
}

export function assertAndroidBytecodeSize(sizeKb: number): void {
  if (sizeKb > MAX_ANDROID_BYTECODE_KB) {
    throw new Error(
      `The Android bytecode is too large: sizeKb=${sizeKb}, limitKb=${MAX_ANDROID_BYTECODE_KB}`,
    );
  }
}
