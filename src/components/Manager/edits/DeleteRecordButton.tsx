import Trash from 'lucide-react-native/icons/trash';
import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {spacing} from '../../../theme';
import {Button, ConfirmDialog} from '../../ui';
import {useSaveChange} from './useSaveChange';

type Props = {
  entityType: 'line' | 'customer' | 'loanAccount';
  entityId: string;
  label: string;
  title: string;
  /** Names what the deletion affects. */
  message: string;
  successMessage: string;
  disabledReason: string | null;
  onDeleted: () => void;
};

export const DeleteRecordButton: FC<Props> = ({
  entityType,
  entityId,
  label,
  title,
  message,
  successMessage,
  disabledReason,
  onDeleted,
}) => {
  const queueChange = useSaveChange();
  const readOnlyReason = useReadOnlyReason();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteRecord = (): void => {
    setIsConfirming(false);
    if (
      queueChange(
        {entityType, entityId, payload: {operation: 'delete'}},
        successMessage,
      )
    ) {
      onDeleted();
    }
  };

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={label}
        isDisabled={readOnlyReason !== null}
        disabledReason={disabledReason}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon={Trash}
        title={title}
        message={message}
        confirmLabel={label}
        onConfirm={deleteRecord}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginTop: spacing.md},
});
