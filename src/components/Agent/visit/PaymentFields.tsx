import {
  type EntryKind,
  listAboveDueShortcuts,
  PAYMENT_METHODS,
  toAmountInput,
} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RouteLoan} from '../../../features/route/routeStop';
import type {VisitValues} from '../../../features/visit/visitForm';
import {spacing} from '../../../theme';
import {PhotoField} from '../../common/PhotoField';
import {PAYMENT_METHOD_STYLES} from '../../common/recordStyles';
import {
  Button,
  ChipRow,
  FormAmountField,
  FormOptionGroup,
  FormTextField,
  Row,
} from '../../ui';

type Props = {loan: RouteLoan; onChangeKind: (kind: EntryKind) => void};

export const PaymentFields: FC<Props> = ({loan, onChangeKind}) => {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<VisitValues>();
  const shortcuts = listAboveDueShortcuts({
    ...loan,
    outstanding: loan.account.outstanding,
  });
  const isAboveDue = values.kind === 'above_due';
  const isUpi = values.method === 'upi';
  const isPhotoProminent = isUpi || values.proofKey !== null;

  return (
    <>
      {values.kind === 'partial' && (
        <FormAmountField autoFocus name="amount" label={t('receipt.amount')} />
      )}
      {isAboveDue && (
        <>
          <FormAmountField name="amount" label={t('receipt.amount')} />
          <ChipRow
            label={t('visit.payingMore')}
            options={shortcuts.map(({name, amount}) => ({
              value: toAmountInput(amount),
              label: t(`visit.shortcut.${name}`),
            }))}
            value={values.amount}
            onChange={amount => setFieldValue('amount', amount)}
          />
        </>
      )}
      <FormOptionGroup
        isLabelHidden
        name="method"
        direction="row"
        label={t('receipt.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`domain.method.${value}`),
          icon: PAYMENT_METHOD_STYLES[value].icon,
        }))}
      />
      {isUpi && (
        <FormTextField
          name="upiRef"
          label={t('visit.upiReference')}
          hint={t('visit.upiReferenceHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
      {isPhotoProminent && (
        <PhotoField name="proofKey" label={t('visit.photo')} />
      )}
      <Row isWrapping justify="space-between" style={styles.links}>
        {values.kind !== 'partial' && shortcuts.length > 0 && (
          <Button
            variant="link"
            icon={isAboveDue ? CircleMinus : CirclePlus}
            label={t(isAboveDue ? 'visit.payingDueOnly' : 'visit.payingMore')}
            onPress={() => onChangeKind(isAboveDue ? 'full' : 'above_due')}
          />
        )}
        {!isPhotoProminent && (
          <PhotoField
            isLink
            isLabelHidden
            name="proofKey"
            label={t('visit.addPhoto')}
          />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  // The touch targets are taller than their content.
  links: {rowGap: 0, marginVertical: -spacing.xs},
});
