// Overrides for `buildEntry` and `addEntry`.

export const SKIP = {
  kind: 'skip',
  amount: 0,
  method: null,
  skipReason: 'shop_closed',
};
export const UPI_PAYMENT = {method: 'upi', upiRef: '401234567890'};
export const WHOLE_BALANCE = {kind: 'above_due', amount: 500_000};
