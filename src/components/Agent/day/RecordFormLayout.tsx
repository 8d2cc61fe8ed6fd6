import {formatPaise, parseDaySessionId} from '@dinavaravu/domain';
import {useFormikContext} from 'formik';
import Check from 'lucide-react-native/icons/check';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {readAmount} from '../../../features/forms/fieldSchemas';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Button, Screen, StackHeader} from '../../ui';

type Props = {title: string; daySessionId: string; children: ReactNode};

/** Frames a Formik form that has an `amount` field. The Save button names that amount. */
export const RecordFormLayout: FC<Props> = ({
  title,
  daySessionId,
  children,
}) => {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const readOnlyReason = useReadOnlyReason();
  const form = useFormikContext<{amount: string}>();
  const amount = readAmount(form.values.amount);
  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={formatDay(parseDaySessionId(daySessionId).date)}
        />
      }
      footer={
        <Button
          icon={Check}
          label={
            amount > 0
              ? t('day.saveAmount', {amount: formatPaise(amount)})
              : t('common.save')
          }
          isLoading={form.isSubmitting}
          disabledReason={readOnlyReason}
          onPress={form.submitForm}
        />
      }>
      {children}
    </Screen>
  );
};
