import {
  buildDaySessionId,
  getDayStatus,
  parseDaySessionId,
  canReviewDay,
} from './daySessions';

test('parseDaySessionId inverts buildDaySessionId', () => {
  expect(parseDaySessionId(buildDaySessionId('staff-1', '2027-01-08'))).toEqual(
    {staffId: 'staff-1', date: '2027-01-08'},
  );
});

test.each([
  [undefined, 'not_opened'],
  [{status: 'open'}, 'open'],
  [{status: 'open', rejectReason: 'Count again'}, 'rejected'],
  [{status: 'submitted', rejectReason: 'Count again'}, 'submitted'],
  [{status: 'approved'}, 'approved'],
])('the session %j shows as %s', (session, expected) => {
  expect(getDayStatus(session)).toBe(expected);
});

test.each([
  ['owner', 'own', true],
  ['owner', 'other', true],
  ['head', 'own', false],
  ['head', 'other', true],
  ['agent', 'other', false],
])(
  'canReviewDay for role %s and agentId %s is %s',
  (role, agentId, expected) => {
    expect(canReviewDay({id: 'own', role}, agentId)).toBe(expected);
  },
);
