import {buildEdit} from './buildEdit';

const LINE = {
  name: 'Market',
  defaultAgentId: 'agent',
  collectionWeekdays: [1, 2],
};

test('an edit holds only the changed fields', () => {
  const edit = buildEdit(LINE, {
    ...LINE,
    name: 'Temple',
    collectionWeekdays: [1, 2],
  });

  expect(edit).toStrictEqual({operation: 'update', values: {name: 'Temple'}});
});

test('a cleared field is sent as null', () => {
  expect(buildEdit(LINE, {...LINE, defaultAgentId: null}).values).toStrictEqual(
    {defaultAgentId: null},
  );
});
