import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import { createApi } from '../../../src/api';
import { selectConfiguration, selectUser } from '../../../src/redux';
import { configuration, txTypes, users } from '../../fakes/api';
import { uploadFile } from '../../fakes/uploadFile';
import { launchPhone, launchSignedInPhone, stopPhones } from './testPhone';

const NOW = Date.parse('2027-01-05T14:00:00Z');

let httpServer;
let handleRequest;

beforeEach(async () => {
  httpServer = createServer((request, response) => handleRequest(request, response));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
});

afterEach(async () => {
  await stopPhones();
  httpServer.closeAllConnections();
  await once(httpServer.close(), 'close');
});

const createClient = () =>
  createApi({
    getBaseUrl: () => `http://127.0.0.1:${httpServer.address().port}`,
    getToken: () => 'secret',
    uploadFile,
    clock: { now: () => NOW },
  });

const answerWith = (status, body) => {
  const requests = [];
  handleRequest = (request, response) => {
    requests.push(request);
    request.resume();
    const isRedirectTarget = request.url === '/portal';
    response.writeHead(isRedirectTarget ? 200 : status, { Location: '/portal' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  };
  return requests;
};

test('every function of the client is an operation of the OpenAPI file', () => {
  const operationIds = readFileSync('server/api/openapi.yaml', 'utf8').match(
    /(?<=operationId: )\w+/g,
  );

  expect(operationIds).toEqual(expect.arrayContaining(Object.keys(createClient())));
});

test('a unit ID is percent-encoded in the path', async () => {
  const requests = answerWith(200, { transactions: [] });

  await createClient().getUnitChain({ id: 'LOT 7/B?', project: 'p1' });

  expect(requests[0].url).toBe('/units/LOT%207%2FB%3F/chain?project=p1');
});

test("an upload carries the token and the device's time", async () => {
  const requests = answerWith(200, { anomalies: [] });

  await createClient().postTransaction({ id: 't1' });

  const { authorization, 'x-device-time': deviceTime } = requests[0].headers;
  expect([authorization, Date.parse(deviceTime)]).toEqual(['Bearer secret', NOW]);
});

test.each([
  [
    422,
    { code: 'typeRemoved', reason: 'Gone' },
    { code: 'typeRemoved', reason: 'Gone', status: 422 },
  ],
  [422, '<html>', { code: 'offline', status: undefined }],
  [401, { message: 'Proxy login' }, { code: 'offline', status: undefined }],
  [200, { success: true }, { code: 'offline' }],
  [429, '<html>', { code: 'rateLimited' }],
  [502, '<html>', { code: 'serverError' }],
])('status %d with body %j throws %j', async (status, body, expectedError) => {
  answerWith(status, body);

  await expect(createClient().postTransaction({ id: 't1' })).rejects.toMatchObject(expectedError);
});

test.each([
  ['getUnit', { id: 'TL-1' }],
  ['uploadPhoto', { id: 'p1', jpegBase64: 'AAAA' }],
])('%s throws offline after its timeout', async (operation, parameters) => {
  handleRequest = () => {};

  await expect(createClient()[operation](parameters, { timeoutMs: 20 })).rejects.toMatchObject({
    code: 'offline',
  });
});

test('a photo downloads as base64 with its content type', async () => {
  handleRequest = (request, response) =>
    response.writeHead(200, { 'Content-Type': 'image/png' }).end('abc');

  expect(await createClient().getPhoto({ id: 'p1' })).toEqual({
    contentType: 'image/png',
    base64: 'YWJj',
  });
});

test.each([200, 302, 401])(
  'a Wi-Fi login page with status %d leaves items, session and configuration untouched',
  async (status) => {
    const { device, server, recordUnit } = await launchSignedInPhone();
    await recordUnit(txTypes.weigh, 'TL-10001');
    await recordUnit(txTypes.loadOut, 'TL-10002');
    await stopPhones();
    const phone = await launchPhone({ device, server: { ...server, createApi: createClient } });
    answerWith(status, '<html>Accept the terms of this network</html>');

    expect(await phone.syncNow()).toMatchObject({ pendingCount: 2, errorCode: 'offline' });

    expect([phone.select(selectUser), phone.select(selectConfiguration)]).toEqual([
      users.operator,
      configuration,
    ]);
  },
);
