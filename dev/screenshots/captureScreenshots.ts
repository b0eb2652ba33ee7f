import {rm} from 'node:fs/promises';
import path from 'node:path';
import {PREVIEW_PORT} from '../emulator/settings';
import {startEmulators} from '../emulator/startEmulators';
import {startPreviewServer} from '../preview/startPreviewServer';
import {launchChromium} from '../process/launchChromium';
import {PROJECT_DIRECTORY} from '../process/paths';
import {runScript, SetupError} from '../process/runScript';
import {captureScene, SCENES} from './captureScene';
import {VARIANTS, type Variant} from './variants';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');

function selectVariants(names: string[]): Variant[] {
  const variants = VARIANTS.filter(({name}) => names.length === 0 || names.includes(name));
  if (variants.length < names.length) {
    throw new SetupError(
      `Unknown variant. Choose from: ${VARIANTS.map(({name}) => name).join(', ')}`,
    );
  }
  return variants;
}

/** Returns the number of errors and warnings that the app logged. */
async function captureVariants(variants: Variant[], previewUrl: string): Promise<number> {
  const browser = await launchChromium();
  let messageCount = 0;
  try {
    for (const variant of variants) {
      console.log(`Capturing ${variant.name}…`);
      await rm(path.join(OUTPUT_DIRECTORY, variant.name), {recursive: true, force: true});
      for (const scene of SCENES) {
        const messages = await captureScene(scene, variant, {
          browser,
          previewUrl,
          outputDirectory: OUTPUT_DIRECTORY,
        });
        messages.forEach(message => console.error(`${scene.name}: ${message}`));
        messageCount += messages.length;
      }
    }
  } finally {
    await browser.close();
  }
  return messageCount;
}

async function captureScreenshots(): Promise<number> {
  const variants = selectVariants(process.argv.slice(2));
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators();
  try {
    const preview = await startPreviewServer(PREVIEW_PORT);
    const messageCount = await captureVariants(variants, preview.url).finally(preview.stop);
    console.log(
      `Saved to ${path.relative('.', OUTPUT_DIRECTORY)}. Errors and warnings: ${messageCount}`,
    );
    return messageCount === 0 ? 0 : 1;
  } finally {
    await emulators.stop();
  }
}

runScript(captureScreenshots);
