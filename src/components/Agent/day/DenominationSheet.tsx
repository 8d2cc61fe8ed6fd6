import {
  BANKNOTE_RUPEES,
  type Denominations,
  formatPaise,
  LIMITS,
  sumDenominations,
  toAmountInput,
  toPaise,
} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {
  optionalAmountSchema,
  readAmount,
} from '../../../features/forms/fieldSchemas';
import {
  AmountText,
  BottomSheet,
  Button,
  Column,
  FormAmountField,
  Row,
  Stepper,
  Text,
} from '../../ui';

type Props = {
  initialValue?: Denominations | null;
  onChange: (denominations: Denominations) => void;
  onClose: () => void;
};

type Values = Pick<Denominations, 'notes'> & {coins: string};

const EMPTY_NOTES = BANKNOTE_RUPEES.map(rupees => ({rupees, count: 0}));
const validationSchema = object({coins: optionalAmountSchema});

const toDenominations = ({notes, coins}: Values): Denominations => ({
  notes,
  coinsAmount: readAmount(coins),
});

/** Confirming calls `onChange` and then `onClose`. So does closing after a change, so that no count is lost. */
export const DenominationSheet: FC<Props> = ({
  initialValue,
  onChange,
  onClose,
}) => {
  const {t} = useTranslation();
  const form = useFormik<Values>({
    initialValues: {
      notes: initialValue?.notes ?? EMPTY_NOTES,
      coins: initialValue?.coinsAmount
        ? toAmountInput(initialValue.coinsAmount)
        : '',
    },
    validationSchema,
    onSubmit(values) {
      onChange(toDenominations(values));
      onClose();
    },
  });
  const total = sumDenominations(toDenominations(form.values));

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isVisible
        title={t('day.countNotesTitle')}
        trailing={<AmountText variant="title" paise={total} />}
        footer={
          <Button
            icon={Check}
            label={t('day.useAmount', {amount: formatPaise(total)})}
            onPress={form.submitForm}
          />
        }
        onClose={form.dirty ? form.submitForm : onClose}>
        <Column gap="xs">
          {form.values.notes.map(({rupees, count}, index) => (
            <Row key={rupees} isWrapping gap="xs">
              <Text
                weight="semiBold"
                style={styles.banknote}>{`₹${rupees}`}</Text>
              <Stepper
                label={t('day.banknotes', {rupees})}
                value={count}
                max={LIMITS.banknoteCount}
                onChange={value =>
                  form.setFieldValue(`notes.${index}.count`, value)
                }
              />
              <AmountText
                variant="label"
                tone={count > 0 ? 'default' : 'secondary'}
                paise={toPaise(rupees * count)}
                style={styles.subtotal}
              />
            </Row>
          ))}
        </Column>
        <FormAmountField name="coins" label={t('day.coins')} />
      </BottomSheet>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({
  banknote: {minWidth: 48},
  subtotal: {marginLeft: 'auto'},
});
