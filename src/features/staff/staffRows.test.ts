import {buildStaffRows} from './staffRows';

const createMember = (id, role, active = true) => ({id, role, active});

test('each role that has active staff is a section, and deactivated staff come last', () => {
  const rows = buildStaffRows([
    createMember('anbu', 'head', false),
    createMember('murugan', 'agent'),
    createMember('vetri', 'owner'),
  ]);

  expect(rows.map(row => row.key)).toEqual([
    'owner',
    'vetri',
    'agent',
    'murugan',
    'inactive',
    'anbu',
  ]);
});

test('the members of a section form one card', () => {
  const rows = buildStaffRows([
    createMember('murugan', 'agent'),
    createMember('priya', 'agent'),
  ]);

  expect(rows).toMatchObject([
    {memberCount: 2},
    {isFirst: true, isLast: false},
    {isFirst: false, isLast: true},
  ]);
});
