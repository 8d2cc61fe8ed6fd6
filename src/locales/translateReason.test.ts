import en from './en.json';
import {createI18n} from './i18n';
import ta from './ta.json';
import {translateReason} from './translateReason';

test('a preset rejection written in English is read in Tamil', () => {
  expect(
    translateReason(createI18n('ta').t, en.review.rejectReason.recount),
  ).toBe(ta.review.rejectReason.recount);
});

test('a preset void reason written in Tamil is read in English', () => {
  expect(
    translateReason(createI18n('en').t, ta.receipt.void.reason.duplicate),
  ).toBe(en.receipt.void.reason.duplicate);
});

test.each(['Torn ₹500 note', 'common.save'])(
  'the typed reason %s is unchanged',
  reason => {
    expect(translateReason(createI18n('ta').t, reason)).toBe(reason);
  },
);
