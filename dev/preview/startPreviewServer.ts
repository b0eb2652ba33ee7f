import path from 'node:path';
import {EMULATOR_HOST} from '../emulator/settings';
import {startBackgroundProcess, type BackgroundProcess} from '../process/backgroundProcess';
import {PROJECT_DIRECTORY} from '../process/paths';
import {checkPortIsFree} from '../process/prerequisites';

export interface PreviewServer extends BackgroundProcess {
  /** The page with the phone frame and the panel. `getAppPath` gives the app alone. */
  url: string;
}

/**
 * Vite runs in its own process, because it is an ES module that Jest cannot load. It allows one
 * server for each checkout, whatever the port.
 */
export async function startPreviewServer(port: number): Promise<PreviewServer> {
  await checkPortIsFree(port, 'preview server');
  const server = await startBackgroundProcess({
    name: `preview-${port}`,
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
    args: ['dev/preview', `--host=${EMULATOR_HOST}`, `--port=${port}`, '--strictPort'],
    // Jest sets NODE_ENV=test, which would make Vite rebuild its dependency cache.
    env: {NODE_ENV: 'development'},
    readyText: 'ready in',
  });
  return {...server, url: `http://${EMULATOR_HOST}:${port}`};
}
