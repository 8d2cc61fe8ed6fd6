import {useFormikContext} from 'formik';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {useReadOnlyReason} from '../../features/sync/useReadOnlyReason';
import {Button} from '../ui';

/** Submits the enclosing Formik form, unless the app is read-only. */
export const SaveButton: FC<{label: string}> = ({label}) => {
  const {isSubmitting, submitForm} = useFormikContext();
  const readOnlyReason = useReadOnlyReason();
  return (
    <Button
      icon={Check}
      label={label}
      isLoading={isSubmitting}
      disabledReason={readOnlyReason}
      onPress={submitForm}
    />
  );
};
