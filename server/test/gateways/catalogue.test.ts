import { describe, expect, test } from 'vitest';
import { createSruGateway } from '../../src/gateways/catalogue';
import { startMockHttpServer, testGatewayFailures } from '../support/mock-http-server';

function createGateway(url, timeoutMs) {
  return createSruGateway({
    url,
    itemUrl: 'https://library.example/item/{id}',
    index: 'cql.serverChoice',
    timeoutMs,
  });
}

function buildField(tag, subfields) {
  const content = Object.entries(subfields).map(
    ([code, value]) => `<m:subfield code="${code}">${value}</m:subfield>`,
  );
  return `<m:datafield tag="${tag}">${content.join('')}</m:datafield>`;
}

function buildResponse(content) {
  return `<zs:searchRetrieveResponse xmlns:zs="urn:sru" xmlns:m="urn:marc">${content}</zs:searchRetrieveResponse>`;
}

async function searchReply(reply) {
  const { url } = await startMockHttpServer(reply);
  return createGateway(url).search('gardening');
}

async function readItem(fields, leader = '00000nam a2200000 a 4500') {
  const record = `<m:record><m:leader>${leader}</m:leader><m:controlfield tag="001">0042</m:controlfield>${fields.join('')}</m:record>`;
  const [item] = await searchReply(
    buildResponse(
      `<zs:records><zs:record><zs:recordData>${record}</zs:recordData></zs:record></zs:records><zs:diagnostics/>`,
    ),
  );
  return item;
}

test('CQL’s special characters in the query are escaped', async () => {
  const { url, requests } = await startMockHttpServer(buildResponse(''));

  await createGateway(url).search('"why?" a*b ^c \\ & d');

  expect(requests[0].url.searchParams.get('query')).toBe(
    'cql.serverChoice all "\\"why\\?\\" a\\*b \\^c \\\\ & d"',
  );
});

test('a single hit is read without cataloguing punctuation', async () => {
  const item = await readItem([
    buildField('100', { a: 'Lee, A.,' }),
    buildField('245', { a: '&lt;&lt;The&gt;&gt; caf&#233; :', b: 'a history. /' }),
  ]);

  expect(item).toEqual({
    id: '0042',
    title: 'The café: a history',
    author: 'Lee, A.',
    format: 'Book',
    available: null,
    url: 'https://library.example/item/0042',
  });
});

test('Koha’s record number is preferred to the control number', async () => {
  expect(await readItem([buildField('999', { c: '77' })])).toMatchObject({ id: '77' });
});

test('an added entry is the author when there is no main entry', async () => {
  expect(await readItem([buildField('700', { a: 'Levy, Silvio.' })])).toMatchObject({
    author: 'Levy, Silvio',
  });
});

test.each([
  ['00000nim a2200000 a 4500', 'Spoken recording'],
  ['00000nas a2200000 a 4500', 'Magazine or journal'],
  ['     ngm a22     7a 4500', 'Video'],
])('the leader %j is a %s', async (leader, format) => {
  expect(await readItem([], leader)).toMatchObject({ format });
});

test.each([
  ['a Koha copy on the shelf', true, [['952', { 0: '0', 7: '0', p: '31' }]]],
  ['a Koha copy on loan', false, [['952', { p: '31', q: '2027-04-01' }]]],
  ['a lost Koha copy', false, [['952', { 1: '1' }]]],
  ['a Koha copy on order', false, [['952', { 7: '-1' }]]],
  [
    'one of two Koha copies on the shelf',
    true,
    [
      ['952', { 4: '1' }],
      ['952', { p: '32' }],
    ],
  ],
  ['a note in field 952', null, [['952', { a: 'New data added' }]]],
  ['an unavailable Alma holding', false, [['AVA', { e: 'unavailable' }]]],
  [
    'an Alma holding that must be checked',
    null,
    [
      ['AVA', { e: 'unavailable' }],
      ['AVA', { e: 'check_holdings' }],
    ],
  ],
  ['an electronic Alma copy', true, [['AVE', { e: 'Available' }]]],
])('%s has the availability %s', async (_description, available, fields) => {
  expect(await readItem(fields.map(([tag, subfields]) => buildField(tag, subfields)))).toMatchObject({
    available,
  });
});

test('zero hits without a records element is an empty result', async () => {
  expect(await searchReply(buildResponse('<zs:numberOfRecords>0</zs:numberOfRecords>'))).toEqual([]);
});

test('a diagnostic is an error even when it reports zero hits', async () => {
  const reply = buildResponse(
    '<zs:numberOfRecords>0</zs:numberOfRecords><zs:diagnostics><diagnostic><message>Unsupported index</message></diagnostic></zs:diagnostics>',
  );

  await expect(searchReply(reply)).rejects.toThrow('Unsupported index');
});

describe('failures', () =>
  testGatewayFailures((url, timeoutMs) => createGateway(url, timeoutMs).search('gardening')));
