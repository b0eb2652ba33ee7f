import {closeAgencyConsole, createAuthorization, getVisit} from '../../dev/agencyConsole';
import {PREVIEW_PORT} from '../../dev/emulator/settings';
import {startPreviewServer} from '../../dev/preview/startPreviewServer';
import {launchChromium} from '../../dev/process/launchChromium';
import {MINUTE_MS} from '../../domain/calendar';
import {createVisitScenario} from '../support/scenario';

/** On a first run, Vite bundles the dependencies while other test files use the processors. */
const TIMEOUT_MS = 180_000;

let server;
let browser;

beforeAll(async () => {
  server = await startPreviewServer(PREVIEW_PORT + 1);
  browser = await launchChromium();
}, TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  await server?.stop();
  await closeAgencyConsole();
});

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      problems.push(message.text());
    }
  });
  return problems;
}

it(
  'takes a visit to Verified in two taps for each event, with a clean console',
  async () => {
    const {caregiver, client, visit} = await createVisitScenario();
    await createAuthorization(client);
    const page = await browser.newPage({locale: 'en-US'});
    page.setDefaultTimeout(TIMEOUT_MS / 2);
    const consoleProblems = collectConsoleProblems(page);
    const app = page.frameLocator('iframe');
    const pressButton = name => app.getByRole('button', {name, exact: true}).click();

    await page.goto(server.url);
    await app.getByLabel('Username or e-mail').fill(caregiver.email);
    await app.getByLabel('Password', {exact: true}).fill(caregiver.password);
    await pressButton('Sign in');

    await pressButton('Clock In');
    await pressButton('Confirm clock in');
    await app.getByRole('button', {name: /^Eleanor Whitfield, .*, In progress$/}).waitFor();

    await app
      .locator('body')
      .evaluate(
        (_, clockOffsetMs) => window.previewControl.updateSettings({clockOffsetMs}),
        5 * MINUTE_MS,
      );
    await pressButton('Clock Out');
    await pressButton('Confirm clock out');
    await pressButton(/^Eleanor Whitfield, .*, Verified$/);
    await app.getByText('This visit is verified').waitFor();

    expect(await getVisit(visit.id)).toMatchObject({state: 'completed', evvStatus: 'verified'});
    expect(consoleProblems).toEqual([]);
  },
  TIMEOUT_MS,
);
