import {once} from 'node:events';
import {createServer} from 'node:http';
import {checkPassword} from '../../functions/src/passwordCheck';

// A loopback server gives the answers of Identity Toolkit that the Auth emulator never gives.
const handleRequest = jest.fn();
const server = createServer(handleRequest);

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `127.0.0.1:${server.address().port}`;
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function respondWithError(message) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(400).end(JSON.stringify({error: {message}})),
  );
}

it.each([
  'INVALID_LOGIN_CREDENTIALS',
  'TOO_MANY_ATTEMPTS_TRY_LATER : Access to this account has been temporarily disabled.',
])('reads %s as a refusal', async message => {
  respondWithError(message);

  expect(await checkPassword('maria@example.com', 'password', 'key')).toBe('refused');
});

it('does not report a configuration error as a wrong password', async () => {
  respondWithError('API key not valid.');

  await expect(checkPassword('maria@example.com', 'password', 'key')).rejects.toThrow(
    'Cannot check password: status=400, code=API key not valid.',
  );
});

it('times out when the server does not answer', async () => {
  handleRequest.mockImplementation();

  await expect(checkPassword('maria@example.com', 'password', 'key', 50)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
