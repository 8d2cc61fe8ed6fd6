import {formatPaise} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import Check from 'lucide-react-native/icons/check';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {EntryValues} from '../../../features/entries/recordEntry';
import {Banner, Button} from '../../ui';
import {DoubleTapGuard} from '../DoubleTapGuard';

type Props = {
  entry: Pick<EntryValues, 'amount' | 'method'>;
  /** The translated cause of a failed save. */
  error: string | null;
};

export const SaveVisitButton: FC<Props> = ({
  entry: {amount, method},
  error,
}) => {
  const {t} = useTranslation();
  const {submitForm} = useFormikContext();

  const getLabel = (): string => {
    if (!method) {
      return t('visit.save.skip');
    }
    return amount > 0
      ? t(`visit.save.${method}`, {amount: formatPaise(amount)})
      : t('visit.save.payment');
  };

  return (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <DoubleTapGuard>
        <Button icon={Check} label={getLabel()} onPress={submitForm} />
      </DoubleTapGuard>
    </>
  );
};
