import {PRESET_REASONS} from '@dinavaravu/domain';
import {createI18n} from './i18n';
import {translateReason} from './translateReason';

const {en, ta} = PRESET_REASONS;

test('a preset rejection written in English is read in Tamil', () => {
  expect(translateReason(createI18n('ta').t, en.recount)).toBe(ta.recount);
});

test('a preset void reason written in Tamil is read in English', () => {
  expect(translateReason(createI18n('en').t, ta.duplicate)).toBe(en.duplicate);
});

test.each(['Torn ₹500 note', 'common.save'])(
  'the typed reason %s is unchanged',
  reason => {
    expect(translateReason(createI18n('ta').t, reason)).toBe(reason);
  },
);
