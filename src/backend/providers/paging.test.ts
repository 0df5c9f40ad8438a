import {once} from 'node:events';
import {createServer} from 'node:http';
import {expect, onTestFinished, test} from 'vitest';

import {openStandIn, rowsOf} from '../../../test/syncing';
import {answerOf} from '../sample/answers';
import {connect} from './connection';
import {MAX_RESPONSE_BYTES} from './download';
import {requestAll} from './paging';
import {GYEONGGI_PORTAL, SEOUL_PORTAL} from './provider';

const service = 'TbSeoulRedevStatus';
const ROWS = rowsOf(2001, index => ({N: String(index)}));

async function fetchRows(env, provider = SEOUL_PORTAL, name = service) {
  const request = {service: name, format: 'json'};
  const pages = await requestAll(connect(provider, env), request, ({grid}) =>
    grid.slice(1),
  );
  return pages.flat(2);
}

/** For what the stand-in is too well-mannered to do. */
async function openProvider(handle) {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return {SEOUL_API_URL: url, SEOUL_API_KEY: 'a/b+c', PROVIDER_RETRY_MS: '1'};
}

test.each([
  [SEOUL_PORTAL, service],
  [GYEONGGI_PORTAL, 'GenrlimprvBizpropls'],
])('pages through a table %#', async (provider, name) => {
  const {standIn, env} = await openStandIn({rows: {[name]: ROWS}});
  expect(await fetchRows(env, provider, name)).toEqual(ROWS.map(row => row.N));
  expect(standIn.requests()).toBe(3);
  expect(standIn.requestLog[0].userAgent).toMatch(/^redevmap\//);
});

test.each([
  {kind: 'error', code: 'ERROR-600'},
  {kind: 'http_error', status: 502},
  {kind: 'cut_off'},
])('tries twice more after %j, and no further', async fault => {
  const {standIn, env} = await openStandIn();
  standIn.fault({...fault, times: 2});
  expect(await fetchRows(env)).not.toHaveLength(0);
  standIn.fault(fault);
  await expect(fetchRows(env)).rejects.toThrow('failed');
  expect(standIn.requests()).toBe(6);
});

test.each([
  {kind: 'error', code: 'ERROR-336'},
  {kind: 'error', code: 'INFO-100', format: 'xml'},
  {kind: 'http_error', status: 429},
  {kind: 'block_page'},
])('does not retry %j', async fault => {
  const {standIn, env} = await openStandIn();
  standIn.fault(fault);
  await expect(fetchRows(env)).rejects.toThrow(/refused|block page/);
  expect(standIn.requests()).toBe(1);
});

test('gives up on a provider that never answers', async () => {
  const {standIn, env} = await openStandIn();
  standIn.fault({kind: 'hang'});
  await expect(fetchRows({...env, PROVIDER_TIMEOUT_MS: '50'})).rejects.toThrow(
    'timed out',
  );
});

test.each([
  [{kind: 'short_page', after: 1, times: 1}, /page \d holds \d+ rows/],
  [{kind: 'error', code: 'INFO-200', after: 1}, /page \d holds 0 rows/],
])('refuses a table whose later page is %j', async (fault, cause) => {
  const {standIn, env} = await openStandIn({rows: {[service]: ROWS}});
  standIn.fault(fault);
  await expect(fetchRows(env)).rejects.toThrow(cause);
});

test.each([
  [
    'repeats another page',
    () => answerOf(service, 'json', ROWS.slice(0, 1000), 2000),
  ],
  [
    'changed while',
    call =>
      answerOf(service, 'json', ROWS.slice(call, call + 1000), 2000 - call),
  ],
  ['over the limit of 200000', () => answerOf(service, 'json', [], 1e9)],
  ['over the limit of 32 MB', () => Buffer.alloc(MAX_RESPONSE_BYTES + 1, ' ')],
  [
    '(ERROR-300 /REDACTED/ REDACTED)',
    () => '{"CODE":"ERROR-300","MESSAGE":"/a%2Fb%2Bc/ a/b+c"}',
  ],
])('says "%s"', async (cause, answer) => {
  let calls = 0;
  const env = await openProvider((_, response) => {
    response.write(answer(calls++));
    response.end();
  });
  await expect(fetchRows(env)).rejects.toThrow(cause);
});

test('does not carry the key through a redirect', async () => {
  const paths = [];
  const env = await openProvider(({url}, response) => {
    paths.push(url);
    response.writeHead(302, {location: '/elsewhere'}).end();
  });
  await expect(fetchRows(env)).rejects.toThrow('HTTP 302');
  expect(paths).toEqual([`/a%2Fb%2Bc/json/${service}/1/1000/`]);
});
