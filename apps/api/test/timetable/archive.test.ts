import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { importTimetable } from '../../src/timetable/import-timetable';
import { createTemporaryPath, formatFeed, writeTemporaryFile, zipFiles } from './feed-builder';
import { importFiles } from './feed-planner';

const files = formatFeed({
  schedules: [{ calls: ['RDG 0800', 'SLO 0815', 'PAD 0830'] }],
  links: ['M=TUBE,O=PAD,D=KGX,T=15,S=0001,E=2359,P=4,R=1111111', ''],
  operatorChanges: ['RDG,GW,XC,3', ''],
});

function editFiles(editText) {
  return Object.fromEntries(Object.entries(files).map(([type, text]) => [type, editText(text)]));
}

function assertIsRefused(importPromise, message) {
  return assert.rejects(importPromise, { name: 'FeedError', message });
}

async function serveFeed(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  context.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/feed.zip?signature=secret`;
}

for (const [name, variant, getName] of [
  ['lower-case member names', files, (type) => `ttisf001.${type.toLowerCase()}`],
  ['member names that end in .txt', files, (type) => `RJTTF001${type}.txt`],
  ['members in a directory', files, (type) => `timetable/RJTTF001.${type}`],
  [
    'macOS metadata',
    { ...files, META: 'x' },
    (type) => (type === 'META' ? '__MACOSX/._A.MCA' : `A.${type}`),
  ],
  ['LF line ends', editFiles((text) => text.replaceAll('\r', ''))],
  ['no trailing spaces', editFiles((text) => text.replace(/ +\r/g, '\r'))],
  ['comments and blank lines', editFiles((text) => `/!! Start of file\r\n\r\n${text}`)],
  ['no HD and ZZ records', editFiles((text) => text.replace(/^(HD|ZZ).*\r\n/gm, ''))],
  ['stray CR records', editFiles((text) => text.replace(/^BS/m, 'CRRDG     OO\r\nBS'))],
]) {
  test(`a feed with ${name} gives the same timetable`, async () => {
    assert.deepEqual(await importFiles(variant, { getName }), await importFiles(files));
  });
}

for (const [name, changes, date] of [
  ['the HEAD line of the DAT file', {}, '2027-01-07'],
  ['a comment in the DAT file', { DAT: '/!! Generated: 04/01/2027\r\n' }, '2027-01-04'],
  ['the MSN header without a DAT file', { DAT: undefined }, '2027-01-06'],
  [
    'the zip without either',
    { DAT: undefined, MSN: files.MSN.replace(/.*\r\n/, '') },
    '2027-01-05',
  ],
]) {
  test(`the timetable's date comes from ${name}`, async () => {
    assert.equal((await importFiles({ ...files, ...changes })).date, date);
  });
}

for (const [name, changes, message] of [
  ['no MCA file', { MCA: undefined }, /no MCA file/],
  ['no MSN file', { MSN: undefined }, /no MSN file/],
  ['two MCA files', { 'old.MCA': files.MCA }, /has 2 MCA files/],
  ['an empty MCA file', { MCA: '' }, /MCA is empty/],
  ['an empty MSN file', { MSN: '' }, /MSN is empty/],
  ['an MCA file cut off between schedules', { MCA: files.MCA.split('ZZ')[0] }, /truncated.*no ZZ/],
  [
    'an MCA file cut off within a schedule',
    { MCA: files.MCA.split('LTPAD')[0] },
    /truncated.*no LT/,
  ],
  ['a CFA file', { MCA: undefined, CFA: files.MCA }, /changes only/],
  ['an update header', { MCA: files.MCA.replace(' F ', ' U ') }, /changes only/],
  ['a revised schedule', { MCA: files.MCA.replace('BSN', 'BSR') }, /changes only/],
  [
    'an invalid time',
    { MCA: files.MCA.replace('0815', '0875') },
    /MCA line 5: invalid time "0875"/,
  ],
  [
    'an invalid date',
    { MCA: files.MCA.replace('271231', '270231') },
    /line 2: invalid date "270231"/,
  ],
  [
    'a schedule with no origin',
    { MCA: files.MCA.replace(/^LO.*\r\n/m, '') },
    /LI record out of sequence/,
  ],
  [
    'a link with no minutes',
    { ALF: files.ALF.replace('T=15,', '') },
    /ALF line 1: missing field T/,
  ],
  ['no line ends', { MCA: 'x'.repeat(1_000_000) }, /line 1: the line exceeds 1000 characters/],
]) {
  test(`a feed with ${name} is refused with its cause`, async () => {
    await assertIsRefused(importFiles({ ...files, ...changes }), message);
  });
}

test('a missing file is refused', async () => {
  await assertIsRefused(importTimetable(createTemporaryPath()), /no such file/);
});

test('a cut-off zip is refused', async () => {
  const source = await writeTemporaryFile((await zipFiles(files)).subarray(0, 400));
  await assertIsRefused(importTimetable(source), /truncated/);
});

test('a corrupted byte that still reads as a time is refused', async () => {
  const bytes = await zipFiles(files, { compress: false });
  bytes.write('0816', bytes.indexOf('0815'));
  await assertIsRefused(importTimetable(await writeTemporaryFile(bytes)), /MCA fails its CRC-32/);
});

test('a feed is downloaded from a URL', async (context) => {
  const bytes = await zipFiles(files);
  const url = await serveFeed(context, (_, response) => response.end(bytes));
  assert.deepEqual(await importTimetable(url), await importFiles(files));
});

test('a failed download names its status, and not its URL', async (context) => {
  const url = await serveFeed(context, (_, response) => response.writeHead(403).end());
  await assertIsRefused(
    importTimetable(url),
    'the zip cannot be read: the download returned HTTP 403',
  );
});

test('an oversized download is refused before it is read', async (context) => {
  const url = await serveFeed(context, (_, response) =>
    response.writeHead(200, { 'content-length': 1e9 }).flushHeaders(),
  );
  await assertIsRefused(importTimetable(url), /download exceeds/);
});
