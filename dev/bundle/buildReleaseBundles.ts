// Usage: npm run bundle -- [android] [ios]
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import {PROJECT_DIRECTORY} from '../process/paths';
import {runScript, SetupError} from '../process/runScript';
import {assertAndroidBytecodeSize, assertNoDevSources, getFileSizeKb} from './bundleChecks';

const platformSchema = z.enum(['android', 'ios']);
type PlatformName = z.infer<typeof platformSchema>;

const REACT_NATIVE_CLI = path.join(PROJECT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC = path.join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** These bundles are only checked and never shipped. The environment overrides .env. */
const PLACEHOLDER_SETTINGS = {
  FIREBASE_API_KEY: 'bundle-check',
  FIREBASE_PROJECT_ID: 'demo-bundle-check',
};

/** Uses the options that Gradle and Xcode pass for a Hermes release. */
function bundleJavaScript(platform: PlatformName, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      REACT_NATIVE_CLI,
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      // Metro's cache key omits the settings that are inlined into the bundle.
      '--reset-cache',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {cwd: PROJECT_DIRECTORY, env: {...process.env, ...PLACEHOLDER_SETTINGS}, stdio: 'inherit'},
  );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(
    HERMESC,
    ['-w', '-O', '-output-source-map', '-emit-binary', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

function buildReleaseBundle(platform: PlatformName): void {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, {recursive: true});

  bundleJavaScript(platform, bundlePath);
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertNoDevSources(sourceMap.sources, PROJECT_DIRECTORY);

  compileBytecode(bundlePath, bytecodePath);
  const bytecodeKb = getFileSizeKb(bytecodePath);
  console.log(`${platform}: JavaScript ${getFileSizeKb(bundlePath)} KB, bytecode ${bytecodeKb} KB`);
  if (platform === 'android') {
    assertAndroidBytecodeSize(bytecodeKb);
  }
}

function parsePlatforms(args: string[]): PlatformName[] {
  const platforms = z.array(platformSchema).safeParse(args);
  if (!platforms.success) {
    throw new SetupError(`A platform must be android or ios: args=${args.join(' ')}`);
  }
  return args.length === 0 ? platformSchema.options : platforms.data;
}

runScript(async () => parsePlatforms(process.argv.slice(2)).forEach(buildReleaseBundle));
