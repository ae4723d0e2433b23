import { mergeBoard } from '@/features/home/model/board';
import { createDeparturesRequest, planBoardRequests } from '@/features/home/model/boardRequests';
import {
  buildLegs,
  buildReply,
  buildRide,
  buildSummary,
  DEFAULT_SPAN,
  toEpochMs,
} from '../support/builders';

const NOW = toEpochMs('08:00');
const buildOpenJourney = (...legs) => ({
  journey: { legs: buildLegs(...legs) },
  showsEarlier: false,
  tracked: null,
});
const mergeReplies = (...replies) =>
  replies.reduce((board, reply) => mergeBoard(board, reply, DEFAULT_SPAN), undefined);
const getLongRides = () => [buildRide('long', 'KGX 08:30', 'EDB 13:00')];

test('a 3×3 leg makes nine requests', () => {
  expect(
    planBoardRequests([buildOpenJourney('RDG,TWY,MAI>PAD,EAL,SLO')], () => null, NOW),
  ).toHaveLength(9);
});

test('a later leg waits for the previous leg’s rides', () => {
  expect(planBoardRequests([buildOpenJourney('KGX>EDB', 'EDB>DEE')], () => null, NOW)).toHaveLength(
    1,
  );
});

test('a later leg is requested for the hours in which the traveller gets there', () => {
  const [, request] = planBoardRequests(
    [buildOpenJourney('KGX>EDB', 'EDB>DEE')],
    getLongRides,
    NOW,
  );
  expect(createDeparturesRequest(request, undefined, NOW)).toMatchObject({
    after: '2027-01-12T11:45:00.000Z',
    until: '2027-01-12T16:30:00.000Z',
  });
});

test('a pair that two journeys need at different hours is one request that spans both', () => {
  const requests = planBoardRequests(
    [buildOpenJourney('EDB>DEE'), buildOpenJourney('KGX>EDB', 'EDB>DEE')],
    getLongRides,
    NOW,
  );
  expect(requests.filter(({ pair }) => pair.fromCrs === 'EDB')).toMatchObject([
    { span: { afterMinutes: 0, untilMinutes: 510 } },
  ]);
});

test.each([
  [false, '2027-01-12T07:40:00.000Z'],
  [true, undefined],
])('with a late 07:40 cached and earlier=%s, after is %s', (earlier, expected) => {
  const cached = mergeReplies(buildReply([buildSummary('late', 'RDG 07:40 08:05', 'PAD 08:30')]));
  const request = { pair: { fromCrs: 'RDG', toCrs: 'PAD' }, span: { ...DEFAULT_SPAN, earlier } };
  expect(createDeparturesRequest(request, cached, NOW).after).toBe(expected);
});

test('an older reply does not overwrite a newer one', () => {
  const board = mergeReplies(
    buildReply([buildSummary('train', 'RDG 08:10 08:15', 'PAD 08:40')], '08:02'),
    buildReply([buildSummary('train', 'RDG 08:10', 'PAD 08:40')], '08:00'),
  );
  expect(board.rides[0].etdFrom).toBe('08:15');
});

test('an older reply adds only the rides outside the cached span', () => {
  const olderServices = [
    buildSummary('departed', 'RDG 07:50', 'PAD 08:20', { status: 'departed' }),
    buildSummary('justLeft', 'RDG 08:01', 'PAD 08:30'),
    buildSummary('hoursAhead', 'RDG 11:00', 'PAD 11:30'),
  ];
  const board = mergeReplies(buildReply([], '08:02'), buildReply(olderServices, '08:01'));
  expect(board.rides.map(({ serviceId }) => serviceId)).toEqual(['departed', 'hoursAhead']);
});

test('a cancelled train that the provider drops stays on the board', () => {
  const board = mergeReplies(
    buildReply([buildSummary('train', 'RDG 08:02 Cancelled', 'PAD 08:27')]),
    buildReply([], '08:05'),
  );
  expect(board.rides).toHaveLength(1);
});

test.each([
  [['3', '3'], ['3']],
  [[null, '3'], ['3']],
  [
    ['3', null, '5'],
    ['3', '5'],
  ],
  [
    ['3', '5', '3'],
    ['5', '3'],
  ],
])('platforms %j give the history %j', (platforms, expected) => {
  const replies = platforms.map((platform) =>
    buildReply([buildSummary('train', 'RDG 08:10', 'PAD 08:40', { platform })]),
  );
  expect(mergeReplies(...replies).rides[0].platformHistory).toEqual(expected);
});
