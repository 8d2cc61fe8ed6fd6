import Percent from 'lucide-react-native/icons/percent';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAdjustment} from '../../../features/loans/useAdjustment';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {Button} from '../../ui';
import {AdjustmentSheet} from './AdjustmentSheet';

/** The owner's way to a discount or a write-off. */
export const AdjustmentButton: FC<{loan: Schemas['LoanAccount']}> = ({
  loan,
}) => {
  const {t} = useTranslation();
  const isReadOnly = useReadOnlyReason() !== null;
  const saveAdjustment = useAdjustment(loan.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={Percent}
        label={t('loans.adjustment.action')}
        isDisabled={isReadOnly}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AdjustmentSheet
          outstanding={loan.outstanding}
          onSave={saveAdjustment}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
