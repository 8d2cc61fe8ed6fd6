import type {MoneyRecordType} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ReasonSheet, Text} from '../ui';

const REASON_NAMES = {
  entry: ['wrongAmount', 'wrongCustomer', 'wrongMethod', 'duplicate'],
  skip: ['customerPaid', 'wrongCustomer', 'duplicate'],
  expense: ['wrongAmount', 'wrongCategory', 'duplicate'],
  cashMovement: ['wrongAmount', 'duplicate'],
} as const;

type Props = {
  isVisible: boolean;
  /** `skip` is an entry without a payment. */
  recordType: MoneyRecordType | 'skip';
  /** Names the record, such as `₹500.00 cash from Meena Stores`. */
  description: string;
  isLoading?: boolean;
  /** The translated cause of a failed void. */
  error?: string | null;
  /** The caller closes the sheet. */
  onConfirm: (reason: string) => void;
  onClose: () => void;
};

export const VoidSheet: FC<Props> = ({
  recordType,
  description,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const typeKey = recordType === 'skip' ? 'entry' : recordType;
  return (
    <ReasonSheet
      {...sheetProps}
      title={t(`receipt.void.title.${typeKey}`)}
      subtitle={t('receipt.void.warning')}
      reasons={REASON_NAMES[recordType].map(reason =>
        t(`presetReason.${reason}`),
      )}
      confirmLabel={t(`receipt.void.confirm.${typeKey}`)}>
      <Text variant="heading">{description}</Text>
    </ReasonSheet>
  );
};
