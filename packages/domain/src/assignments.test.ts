import {resolveLineAgentId} from './assignments';

const FRIDAY_DATE = '2027-01-08';

test.each([
  [[], undefined, 'default'],
  [[5], undefined, 'default'],
  [[1], undefined, null],
  [[1], {agentId: 'assigned'}, 'assigned'],
  [[5], {agentId: null}, null],
])(
  "with the weekdays %j and the assignment %j, Friday's agent is %s",
  (collectionWeekdays, assignment, expected) => {
    expect(
      resolveLineAgentId(
        {defaultAgentId: 'default', collectionWeekdays},
        assignment,
        FRIDAY_DATE,
      ),
    ).toBe(expected);
  },
);
