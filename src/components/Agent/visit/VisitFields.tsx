import {LIMITS, SKIP_REASONS} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {RouteLoan} from '../../../features/route/routeStop';
import type {VisitValues} from '../../../features/visit/visitForm';
import {FormOptionGroup, FormTextField, SegmentedControl} from '../../ui';
import {PaymentFields} from './PaymentFields';

const SEGMENT_KINDS = ['full', 'partial', 'skip'] as const;

const SKIP_REASON_ICONS = {
  customer_absent: UserX,
  refused: Hand,
  no_money: Wallet,
  shop_closed: Store,
  other: Pencil,
};

export const VisitFields: FC<{loan: RouteLoan}> = ({loan}) => {
  const {t} = useTranslation();
  const {values, setValues, setTouched} = useFormikContext<VisitValues>();

  const changeKind = (kind: VisitValues['kind']): void => {
    if (kind !== values.kind) {
      setTouched({}, false);
      setValues({...values, kind, amount: ''});
    }
  };

  return (
    <>
      <SegmentedControl
        label={t('visit.outcome')}
        options={SEGMENT_KINDS.map(value => ({
          value,
          label: t(`visit.kind.${value}`),
        }))}
        value={values.kind === 'above_due' ? 'full' : values.kind}
        onChange={changeKind}
      />
      {values.kind === 'skip' ? (
        <>
          <FormOptionGroup
            name="skipReason"
            label={t('common.reason')}
            options={SKIP_REASONS.map(value => ({
              value,
              label: t(`domain.skipReason.${value}`),
              icon: SKIP_REASON_ICONS[value],
            }))}
          />
          {values.skipReason === 'other' && (
            <FormTextField
              autoFocus
              multiline
              name="skipNote"
              label={t('common.note')}
              maxLength={LIMITS.noteLength}
            />
          )}
        </>
      ) : (
        <PaymentFields loan={loan} onChangeKind={changeKind} />
      )}
    </>
  );
};
