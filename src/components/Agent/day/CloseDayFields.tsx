import {
  type Denominations,
  formatPaise,
  parseRupeesToPaise,
  sumDenominations,
  toAmountInput,
} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import Calculator from 'lucide-react-native/icons/calculator';
import Pencil from 'lucide-react-native/icons/pencil';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  calculateCloseTotals,
  type CloseFormValues,
} from '../../../features/day/closeForm';
import type {Day} from '../../../features/daySessions/selectors';
import {selectIsDayEditable} from '../../../features/visit/selectors';
import {useAppSelector} from '../../../store/hooks';
import {Banner, Button, FormAmountField, FormTextField} from '../../ui';
import {CloseWarnings} from './CloseWarnings';
import {DenominationSheet} from './DenominationSheet';
import {ReconciliationCard} from './ReconciliationCard';
import {VarianceBanner} from './VarianceBanner';

export const CloseDayFields: FC<{day: Day}> = ({day}) => {
  const {t} = useTranslation();
  const {values, setValues} = useFormikContext<CloseFormValues>();
  const isEditable = useAppSelector(state =>
    selectIsDayEditable(state, day.session.id),
  );
  const [isCounting, setIsCounting] = useState(false);
  const [isRestating, setIsRestating] = useState(Boolean(values.openingCash));
  const totals = calculateCloseTotals(day, values);
  const countedCash = parseRupeesToPaise(values.countedCash ?? '');
  const hasVariance =
    countedCash !== null && countedCash !== totals.expectedCash;

  const applyCount = (denominations: Denominations): void => {
    setValues({
      ...values,
      denominations,
      countedCash: toAmountInput(sumDenominations(denominations)),
    });
  };

  if (!isEditable) {
    return <ReconciliationCard totals={day.totals} />;
  }
  return (
    <>
      <ReconciliationCard totals={totals} />
      {totals.expectedCash < 0 && (
        <Banner tone="warning" message={t('day.negativeCash')} />
      )}
      <FormAmountField
        name="countedCash"
        label={t('day.countedCash')}
        trailing={
          <Button
            variant="link"
            icon={Calculator}
            label={t('day.countNotes')}
            onPress={() => setIsCounting(true)}
          />
        }
      />
      {countedCash !== null && (
        <VarianceBanner
          countedCash={countedCash}
          expectedCash={totals.expectedCash}
        />
      )}
      {(hasVariance || Boolean(values.varianceNote)) && (
        <FormTextField
          name="varianceNote"
          label={t('common.note')}
          placeholder={t('day.notePlaceholder')}
        />
      )}
      <CloseWarnings daySessionId={day.session.id} />
      {isRestating ? (
        <FormAmountField
          name="openingCash"
          label={t('day.restatedOpeningCash')}
          hint={t('day.restateHint', {
            amount: formatPaise(day.session.openingCash),
          })}
          autoFocus={!values.openingCash}
        />
      ) : (
        <Button
          variant="link"
          icon={Pencil}
          label={t('day.restateOpeningCash')}
          onPress={() => setIsRestating(true)}
        />
      )}
      {isCounting && (
        <DenominationSheet
          initialValue={values.denominations}
          onChange={applyCount}
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
};
