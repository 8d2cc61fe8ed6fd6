import {getSubscriptionStatus} from './subscription';

test.each([
  ['trial', '2027-01-08', 'trial'],
  ['trial', '2027-01-07', 'lapsed'],
  ['active', '2027-01-07', 'lapsed'],
  ['active', null, 'active'],
  ['lapsed', '2027-12-31', 'lapsed'],
])(
  'on 2027-01-08, %s until %s is %s',
  (subscriptionStatus, subscriptionEndDate, expected) => {
    expect(
      getSubscriptionStatus(
        {subscriptionStatus, subscriptionEndDate},
        '2027-01-08',
      ),
    ).toBe(expected);
  },
);
