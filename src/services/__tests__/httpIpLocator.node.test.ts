import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpIpLocator } from '../httpIpLocator';

const VALID_BODY = '{"latitude":52.52,"longitude":13.405,"city":"Berlin"}';

const handleRequest = jest.fn();
let server;
let url;

function replyWith(body, statusCode = 200, headers = {}) {
  handleRequest.mockImplementation((_, response) =>
    response.writeHead(statusCode, headers).end(body),
  );
}

function closeServer() {
  server.closeAllConnections();
  return new Promise((resolve) => server.close(resolve));
}

beforeEach(async () => {
  handleRequest.mockReset();
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url = `http://127.0.0.1:${server.address().port}/json`;
});

afterEach(closeServer);

it.each([
  [VALID_BODY, { lat: 52.52, lon: 13.405 }],
  ['{"latitude":"-33.8688","longitude":"151"}', { lat: -33.8688, lon: 151 }],
  ['{"latitude":51.48,"longitude":0}', { lat: 51.48, lon: 0 }],
])('parses %s', async (body, expected) => {
  replyWith(body);
  expect(await createHttpIpLocator(url).locate()).toEqual(expected);
});

it.each([
  '{"latitude":null,"longitude":null}',
  '{"latitude":52.52,"longitude":null}',
  '{"latitude":"nil","longitude":"nil"}',
  '{"latitude":"","longitude":"13.405"}',
  '{"latitude":" ","longitude":"13.405"}',
  '{"latitude":"0x10","longitude":"13.405"}',
  '{"latitude":true,"longitude":13.405}',
  '{"latitude":90.01,"longitude":13.405}',
  '{"latitude":"52.52","longitude":"-180.5"}',
  '{"latitude":1e999,"longitude":13.405}',
  '{"latitude":0,"longitude":0}',
  '{"error":"quota exceeded"}',
  '<!doctype html><title>Sign in to Wi-Fi</title>',
  'null',
  '',
])('returns null for the body %j', async (body) => {
  replyWith(body);
  expect(await createHttpIpLocator(url).locate()).toBeNull();
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it.each([302, 429, 500])(
  'returns null for status %i, with no second request',
  async (statusCode) => {
    replyWith(VALID_BODY, statusCode, { Location: '/other' });
    expect(await createHttpIpLocator(url).locate()).toBeNull();
    expect(handleRequest).toHaveBeenCalledTimes(1);
  },
);

it('sends an uncached GET without credentials', async () => {
  // Node has no cookie jar, so the option is asserted as well as the header.
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  replyWith(VALID_BODY, 200, { 'Set-Cookie': 'visitor=1' });
  const locator = createHttpIpLocator(url);
  await locator.locate();
  await locator.locate();

  const [request] = handleRequest.mock.calls[1];
  expect([request.method, request.url]).toEqual(['GET', '/json']);
  expect(request.headers.cookie).toBeUndefined();
  expect(request.headers['cache-control']).toBe('no-cache, no-store');
  expect(fetchSpy.mock.lastCall[1].credentials).toBe('omit');
  fetchSpy.mockRestore();
});

it.each([
  ['never replies', () => {}],
  ['never ends the body', (_, response) => response.write('{"latitude":')],
])('returns null at the timeout when the server %s', async (_, implementation) => {
  handleRequest.mockImplementation(implementation);
  expect(await createHttpIpLocator(url, 200).locate()).toBeNull();
});

it('returns null and closes the connection on abort', async () => {
  const controller = new AbortController();
  const coordinates = createHttpIpLocator(url, 600_000).locate(controller.signal);
  const [, response] = await once(server, 'request');
  const connectionClosed = once(response, 'close');

  controller.abort();
  expect(await coordinates).toBeNull();
  await connectionClosed;
});

it('returns null when the connection is refused', async () => {
  await closeServer();
  expect(await createHttpIpLocator(url).locate()).toBeNull();
});
