import {setSubscription} from '../../server/src/modules/subscription/service';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {advanceTime, pickItem} from './system';

const LAST_DATE = '2027-01-10';

export function setSubscriptionStatus({server, office}, status) {
  setSubscription(
    {
      db: server.getDatabase(),
      business: office.business,
      now: server.getTimestamp(),
    },
    status,
    null,
  );
}

const createReviewStep =
  decision =>
  async ({server, office}, _phone, choice) => {
    const sessions = server.selectRows(
      "select id from day_sessions where status = 'submitted' and business_id = ? order by rowid",
      office.business.id,
    );
    if (sessions.length > 0) {
      const {submissionId, expectedCash, expectedUpi} = await office.getSession(
        pickItem(sessions, choice).id,
      );
      await office.head.put(`/submissions/${submissionId}/review`, {
        decision,
        rejectReason: 'Count again',
        expectedCash,
        expectedUpi,
      });
    }
  };

export async function reactivateStaff({office, agents}) {
  for (const {staff} of agents) {
    await office.owner.patch(`/staff/${staff.id}`, {active: true});
  }
}

export const reviewSteps = {
  approveDay: createReviewStep('approved'),
  rejectDay: createReviewStep('rejected'),
  async voidAsOwner(system, _phone, choice) {
    const {server, office} = system;
    const entries = server.selectRows(
      `select entries.id from entries join day_sessions on day_sessions.id = day_session_id
       where status = 'approved' and voided_at is null order by entries.rowid`,
    );
    const id = pickItem(entries, choice)?.id;
    if (
      id &&
      (
        await office.owner.put(`/entries/${id}/void`, {
          voidReason: 'Duplicate',
          voidedAt: server.getTimestamp(),
        })
      ).ok
    ) {
      system.ownerVoidIds = [...system.ownerVoidIds, id];
    }
  },
};

/** What managers do online, and the passing of days. A lapse makes the server refuse some of it. */
export const officeSteps = {
  reassignLine: ({server, office, lines, agents}, _phone, choice) =>
    office.head.put(`/assignments/${server.getDate()}`, {
      assignments: [
        {
          lineId: pickItem(lines, choice).id,
          agentId: pickItem([...agents, office.owner], choice).staff.id,
        },
      ],
    }),
  changeSubscription: (system, _phone, choice) =>
    setSubscriptionStatus(
      system,
      pickItem(['active', 'active', 'lapsed'], choice),
    ),
  deactivateAgent: ({office, agents}, _phone, choice) =>
    office.owner.patch(`/staff/${pickItem(agents, choice).staff.id}`, {
      active: false,
    }),
  reactivateStaff,
  passMidnight(system) {
    if (system.server.getDate() < LAST_DATE) {
      advanceTime(system, DAY_MS);
    }
  },
};
