import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {voidRecord} from '../../features/daySessions/thunks';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {VoidSheet} from '../common/VoidSheet';
import {showToast} from '../ui';

type Props = {
  entryId: string;
  recordType: 'entry' | 'skip';
  description: string;
  onClose: () => void;
};

/** Voids one of the agent's own entries through the outbox. */
export const VoidEntrySheet: FC<Props> = ({entryId, ...sheetProps}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [voidError, setVoidError] = useState<string | null>(null);

  const voidEntry = (reason: string): void => {
    try {
      dispatch(voidRecord('entry', entryId, reason));
      showToast(t('receipt.voided'));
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
      onConfirm={voidEntry}
    />
  );
};
