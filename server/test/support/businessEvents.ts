import {setSubscription} from '../../src/modules/subscription/service';

export function lapseSubscription({server, business}) {
  setSubscription(
    {db: server.db, business, now: server.getTimestamp()},
    'lapsed',
    null,
  );
}

export function deactivateStaff({owner}, client) {
  return owner.patch(`/staff/${client.staff.id}`, {active: false}).expect(200);
}
