import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {EMULATOR_HOST, EMULATOR_PORTS} from '../../dev/emulator/settings';

const LOGIN_PAGE = '<!DOCTYPE html><html><body><h1>Sign in to Guest Wi-Fi</h1></body></html>';

function forwardRequest(port, request, onReply) {
  const {method, url: path, headers} = request;
  const upstream = createRequest({host: EMULATOR_HOST, port, method, path, headers, agent: false});
  upstream.on('response', onReply).on('error', error => request.socket.destroy(error));
  request.pipe(upstream);
}

function sendPage(response, statusCode) {
  response.writeHead(statusCode, {'content-type': 'text/html'}).end(LOGIN_PAGE);
}

function sendError(response, code, status) {
  response.writeHead(code, {'content-type': 'application/json'});
  response.end(JSON.stringify({error: {code, status, message: status}}));
}

const HANDLERS = {
  none: (port, request, response) =>
    forwardRequest(port, request, reply =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    ),
  reset: (_port, request) => request.socket.resetAndDestroy(),
  stall: () => {},
  lost_reply: (port, request) =>
    forwardRequest(port, request, reply =>
      reply.resume().on('end', () => request.socket.resetAndDestroy()),
    ),
  html_200: (_port, _request, response) => sendPage(response, 200),
  html_403: (_port, _request, response) => sendPage(response, 403),
  json_400: (_port, _request, response) => sendError(response, 400, 'INVALID_ARGUMENT'),
  json_401: (_port, _request, response) => sendError(response, 401, 'UNAUTHENTICATED'),
};

export type ProxyFault = keyof typeof HANDLERS;

/** Listens on loopback in front of each emulator, and applies `getFault(url)` to each request. */
export async function startFaultProxy() {
  const servers = [];
  const stalledSockets = [];
  const proxy = {
    ports: {...EMULATOR_PORTS},
    /** Every request so far: {url, fault}. */
    requests: [],
    getFault: (_url: string): ProxyFault => 'none',
    setFault(fault: ProxyFault) {
      proxy.getFault = () => fault;
    },
    /** A phone does this when it changes to another network. */
    failStalledRequests: () => stalledSockets.splice(0).forEach(socket => socket.destroy()),
    stop() {
      servers.forEach(server => server.closeAllConnections());
      return Promise.all(servers.map(server => once(server.close(), 'close')));
    },
  };

  for (const [service, emulatorPort] of Object.entries(EMULATOR_PORTS)) {
    const server = createServer((request, response) => {
      const fault = proxy.getFault(request.url);
      proxy.requests.push({url: request.url, fault});
      if (fault === 'stall') {
        stalledSockets.push(request.socket);
      }
      HANDLERS[fault](emulatorPort, request, response);
    });
    await once(server.listen(0, EMULATOR_HOST), 'listening');
    proxy.ports[service] = server.address().port;
    servers.push(server);
  }
  return proxy;
}
