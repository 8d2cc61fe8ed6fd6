import {
  buildDaySessionId,
  getDayStatus,
  parseDaySessionId,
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
