import {FormikProvider} from 'formik';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import {type FC, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type CloseSubmission,
  EMPTY_CLOSE_FORM,
} from '../../../features/day/closeForm';
import {useCloseForm} from '../../../features/day/useCloseForm';
import type {Day} from '../../../features/daySessions/selectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useSyncRefresh} from '../../../features/sync/useSyncRefresh';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, Screen} from '../../ui';
import {AddEntryButton} from './AddEntryButton';
import {CloseDayFields} from './CloseDayFields';
import {ClosedDaySummary} from './ClosedDaySummary';
import {DayBanners} from './DayBanners';
import {DayEntryList} from './DayEntryList';
import type {DaySection} from './DaySectionControl';
import {ExpensesSection} from './ExpensesSection';
import {SubmitDayButton} from './SubmitDayButton';
import {SubmitDayDialog} from './SubmitDayDialog';

type Props = {day: Day; section: DaySection; header: ReactNode};

/** One section of an opened day, today's or an earlier one. */
export const DayBody: FC<Props> = ({day, section, header}) => {
  const {session} = day;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readOnlyReason = useReadOnlyReason();
  const refreshProps = useSyncRefresh();
  const [submission, setSubmission] = useState<CloseSubmission | null>(null);
  const form = useCloseForm(day, setSubmission);
  const isOpen = session.status === 'open';

  const footers: Record<DaySection, ReactNode> = {
    entries: <AddEntryButton daySessionId={session.id} />,
    expenses: (
      <Button
        icon={CirclePlus}
        label={t('day.addExpense')}
        disabledReason={readOnlyReason}
        onPress={() =>
          navigation.navigate('Expense', {daySessionId: session.id})
        }
      />
    ),
    close: <SubmitDayButton onSubmit={form.submitForm} />,
  };

  return (
    <FormikProvider value={form}>
      {/* The key starts each section at its top. */}
      <Screen
        key={section}
        {...refreshProps}
        header={header}
        // On a short screen, the form and the keyboard need the header's height.
        isHeaderScrollable={section === 'close'}
        footer={isOpen && footers[section]}
        isScrollable={section !== 'entries'}>
        {section === 'entries' ? (
          <DayEntryList day={day} />
        ) : (
          <DayBanners session={session} />
        )}
        {section === 'expenses' && <ExpensesSection day={day} />}
        {section === 'close' &&
          (isOpen ? (
            <CloseDayFields day={day} />
          ) : (
            <ClosedDaySummary day={day} />
          ))}
      </Screen>
      {submission && (
        <SubmitDayDialog
          submission={submission}
          onSubmitted={() => form.resetForm({values: EMPTY_CLOSE_FORM})}
          onClose={() => setSubmission(null)}
        />
      )}
    </FormikProvider>
  );
};
