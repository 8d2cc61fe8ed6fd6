import {formatPaise, getDayStatus, parseDaySessionId} from '@dinavaravu/domain';
import {FormikProvider} from 'formik';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import {type FC, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LocationPrompt} from '../../components/Agent/LocationPrompt';
import {MissingRecordScreen} from '../../components/common/MissingRecordScreen';
import {OpenDayButton} from '../../components/Agent/OpenDayButton';
import {CustomerLocation} from '../../components/Agent/visit/CustomerLocation';
import {LoanChooser} from '../../components/Agent/visit/LoanChooser';
import {LoanSummary} from '../../components/Agent/visit/LoanSummary';
import {RecentEntries} from '../../components/Agent/visit/RecentEntries';
import {SaveVisitButton} from '../../components/Agent/visit/SaveVisitButton';
import {VisitBanners} from '../../components/Agent/visit/VisitBanners';
import {VisitFields} from '../../components/Agent/visit/VisitFields';
import {VisitHeader} from '../../components/Agent/visit/VisitHeader';
import {
  ConfirmDialog,
  DiscardDialog,
  Screen,
  showToast,
} from '../../components/ui';
import {selectDaySession} from '../../features/daySessions/selectors';
import {recordEntry} from '../../features/entries/recordEntry';
import type {RouteStop} from '../../features/route/routeStop';
import {selectRouteStop} from '../../features/route/stopSelectors';
import {
  selectIsDayEditable,
  selectVisitSessionId,
} from '../../features/visit/selectors';
import {savePin} from '../../features/visit/thunks';
import {useVisitForm} from '../../features/visit/useVisitForm';
import {buildEntryValues} from '../../features/visit/visitForm';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {AppScreenProps} from '../../navigation/types';
import type {Position} from '../../services/location';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

type Props = {stop: RouteStop; daySessionId: string};

const Visit: FC<Props> = ({stop, daySessionId}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const dayStatus = useAppSelector(state =>
    getDayStatus(selectDaySession(state, daySessionId)),
  );
  const isDayEditable = useAppSelector(state =>
    selectIsDayEditable(state, daySessionId),
  );
  const {form, entryId, loan, chooseLoan, hasChanges} = useVisitForm(
    stop,
    daySessionId,
    submitVisit,
  );
  const discardGuard = useDiscardGuard(hasChanges);
  const [isConfirming, setIsConfirming] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because the second submit of a double tap may come before the next render.
  const isSaved = useRef(false);

  const {customer} = stop;
  const {date} = parseDaySessionId(daySessionId);
  const entry = buildEntryValues(form.values, loan);
  const isRecordable = isDayEditable && loan.account.status === 'active';

  function pinCustomer(position: Position | null): void {
    const isPinned = dispatch(savePin(customer.id, position));
    showToast(
      t(isPinned ? 'visit.pinSaved' : 'visit.pinNotSaved'),
      isPinned ? 'success' : 'info',
    );
  }

  function saveVisit(): void {
    if (isSaved.current) {
      return;
    }
    setIsConfirming(false);
    try {
      const onPosition = form.values.isPinRequested ? pinCustomer : undefined;
      dispatch(recordEntry(entryId, {...entry, daySessionId}, onPosition));
    } catch (error) {
      setSaveError(getErrorMessage(error));
      return;
    }
    isSaved.current = true;
    discardGuard.allowLeaving();
    if (entry.kind === 'skip') {
      showToast(t('visit.skipSaved', {name: customer.name}));
      navigation.goBack();
    } else {
      navigation.replace('Receipt', {entryId, isNew: true});
    }
  }

  function submitVisit(): void {
    if (
      entry.kind !== 'skip' &&
      loan.status === 'collected' &&
      !isSaved.current
    ) {
      setIsConfirming(true);
    } else {
      saveVisit();
    }
  }

  const footer =
    dayStatus === 'not_opened' ? (
      <OpenDayButton />
    ) : (
      isRecordable && <SaveVisitButton entry={entry} error={saveError} />
    );

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <VisitHeader
            customer={customer}
            accountNumber={loan.account.accountNumber}
          />
        }
        footer={footer}>
        {stop.loans.length > 1 && (
          <LoanChooser
            loans={stop.loans}
            value={loan.account.id}
            onChange={chooseLoan}
          />
        )}
        <LoanSummary loan={loan} date={date} />
        <VisitBanners loan={loan} date={date} dayStatus={dayStatus} />
        {isRecordable && <VisitFields loan={loan} />}
        <CustomerLocation customer={customer} isRecordable={isRecordable} />
        <RecentEntries
          account={loan.account}
          editableDate={isDayEditable ? date : null}
        />
      </Screen>
      {isDayEditable && <LocationPrompt />}
      <DiscardDialog {...discardGuard.dialogProps} />
      <ConfirmDialog
        isVisible={isConfirming}
        icon={CopyPlus}
        title={t('visit.secondPaymentTitle')}
        message={t('visit.secondPaymentMessage', {
          name: customer.name,
          amount: formatPaise(loan.collectedAmount),
        })}
        confirmLabel={t('visit.secondPaymentConfirm', {
          amount: formatPaise(entry.amount),
        })}
        onConfirm={saveVisit}
        onCancel={() => setIsConfirming(false)}
      />
    </FormikProvider>
  );
};

export const VisitScreen: FC<AppScreenProps<'Visit'>> = ({route: {params}}) => {
  const {t} = useTranslation();
  const daySessionId = useAppSelector(state =>
    selectVisitSessionId(state, params.daySessionId),
  );
  const stop = useAppSelector(state =>
    selectRouteStop(state, daySessionId, params.customerId),
  );
  return stop ? (
    <Visit key={params.customerId} stop={stop} daySessionId={daySessionId} />
  ) : (
    <MissingRecordScreen
      screenTitle={t('visit.title')}
      title={t('visit.missingTitle')}
      message={t('visit.missingMessage')}
    />
  );
};
