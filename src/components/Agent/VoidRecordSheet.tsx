import type {MoneyRecordType} from '@dinavaravu/domain';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {voidRecord} from '../../features/daySessions/thunks';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {VoidSheet} from '../common/VoidSheet';
import {showToast} from '../ui';

type Props = {
  recordId: string;
  recordType: MoneyRecordType | 'skip';
  description: string;
  onClose: () => void;
};

/** Voids one of the agent's own records through the outbox. */
export const VoidRecordSheet: FC<Props> = ({recordId, ...sheetProps}) => {
  const storedType =
    sheetProps.recordType === 'skip' ? 'entry' : sheetProps.recordType;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [voidError, setVoidError] = useState<string | null>(null);

  const confirmVoid = (reason: string): void => {
    try {
      dispatch(voidRecord(storedType, recordId, reason));
      showToast(t(storedType === 'entry' ? 'receipt.voided' : 'domain.voided'));
      sheetProps.onClose();
    } catch (error) {
      setVoidError(getErrorMessage(error));
    }
  };

  return (
    <VoidSheet
      {...sheetProps}
      isVisible
      error={voidError}
      onConfirm={confirmVoid}
    />
  );
};
