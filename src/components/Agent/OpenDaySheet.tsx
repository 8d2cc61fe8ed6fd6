import {
  formatPaise,
  parseRupeesToPaise,
  toAmountInput,
  toPaise,
} from '@dinavaravu/domain';
import {FormikProvider, useFormik} from 'formik';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {openDay} from '../../features/daySessions/thunks';
import {amountSchema, readAmount} from '../../features/forms/fieldSchemas';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {Banner, BottomSheet, Button, Chip, FormAmountField, Row} from '../ui';

const PRESET_AMOUNTS = [0, 500, 1000].map(toPaise);
const validationSchema = object({openingCash: amountSchema});

export const OpenDaySheet: FC<{onClose: () => void}> = ({onClose}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [saveError, setSaveError] = useState<string | null>(null);

  const form = useFormik({
    initialValues: {openingCash: ''},
    validationSchema,
    async onSubmit({openingCash}) {
      try {
        dispatch(openDay(readAmount(openingCash)));
        onClose();
      } catch (error) {
        setSaveError(getErrorMessage(error));
      }
    },
  });
  const amount = parseRupeesToPaise(form.values.openingCash);

  const footer = (
    <>
      {saveError ? <Banner tone="danger" message={saveError} /> : null}
      <Button
        icon={Sunrise}
        label={
          amount === null
            ? t('today.openDay')
            : t('today.openDayWith', {amount: formatPaise(amount)})
        }
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isVisible
        title={t('today.openDayTitle')}
        subtitle={t('today.openDayHint')}
        footer={footer}
        onClose={onClose}>
        <FormAmountField name="openingCash" label={t('day.openingCash')} />
        <Row isWrapping>
          {PRESET_AMOUNTS.map(preset => (
            <Chip
              key={preset}
              label={formatPaise(preset)}
              isSelected={preset === amount}
              onPress={() =>
                form.setFieldValue('openingCash', toAmountInput(preset))
              }
            />
          ))}
        </Row>
      </BottomSheet>
    </FormikProvider>
  );
};
