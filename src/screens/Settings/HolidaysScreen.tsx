import {hasOpenWeekday, LIMITS} from '@dinavaravu/domain';
import {FormikProvider} from 'formik';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {array, number, object} from 'yup';
import {ClosedWeekdayFields} from '../../components/Settings/holidays/ClosedWeekdayFields';
import {HolidayRow} from '../../components/Settings/holidays/HolidayRow';
import {OfflineBanner} from '../../components/Settings/OfflineBanner';
import {SaveButton} from '../../components/common/SaveButton';
import {useBusinessForm} from '../../components/Settings/useBusinessForm';
import {
  Button,
  Card,
  DateSheet,
  DiscardDialog,
  EmptyState,
  Screen,
  ScreenList,
  SectionHeader,
  StackHeader,
} from '../../components/ui';
import {orderHolidays} from '../../features/business/calendar';
import {selectBusiness} from '../../features/records/cacheSelectors';
import {selectBusinessDate} from '../../features/sync/selectors';
import {useAppSelector} from '../../store/hooks';

const validationSchema = object({
  closedWeekdays: array(number().required())
    .required()
    .test('openWeekday', 'holidays.openWeekdayRequired', hasOpenWeekday),
});

export const HolidaysScreen: FC = () => {
  const {t} = useTranslation();
  const business = useAppSelector(selectBusiness);
  const businessDate = useAppSelector(selectBusinessDate);
  const [isAddingDate, setIsAddingDate] = useState(false);
  const {form, discardDialogProps} = useBusinessForm(
    {
      closedWeekdays: business.closedWeekdays,
      holidayDates: business.holidayDates,
      isAppliedToRunningLoans: false,
    },
    validationSchema,
  );
  const {holidayDates} = form.values;
  const omitDate = (date: string) =>
    holidayDates.filter(other => other !== date);
  const setDates = (dates: string[]) =>
    form.setFieldValue('holidayDates', dates.sort());

  const addButton = holidayDates.length < LIMITS.holidayCount && (
    <Button
      variant="link"
      icon={Plus}
      label={t('holidays.addDate')}
      onPress={() => setIsAddingDate(true)}
    />
  );
  return (
    <FormikProvider value={form}>
      <Screen
        isScrollable={false}
        header={<StackHeader title={t('holidays.title')} />}
        footer={<SaveButton label={t('settings.saveChanges')} />}>
        <ScreenList
          variant="grouped"
          data={orderHolidays(holidayDates, businessDate)}
          keyExtractor={date => date}
          renderItem={({item: date}) => (
            <HolidayRow
              date={date}
              isPast={date < businessDate}
              onRemove={() => setDates(omitDate(date))}
            />
          )}
          ListHeaderComponent={
            <>
              <OfflineBanner />
              <ClosedWeekdayFields />
              <SectionHeader title={t('holidays.dates')} trailing={addButton} />
            </>
          }
          ListEmptyComponent={
            <Card>
              <EmptyState
                isCompact
                icon={CalendarOff}
                title={t('holidays.emptyTitle')}
                message={t('holidays.emptyMessage')}
              />
            </Card>
          }
        />
      </Screen>
      <DateSheet
        isVisible={isAddingDate}
        title={t('holidays.addDate')}
        value={businessDate}
        onChange={date => setDates([...omitDate(date), date])}
        onClose={() => setIsAddingDate(false)}
      />
      <DiscardDialog {...discardDialogProps} />
    </FormikProvider>
  );
};
