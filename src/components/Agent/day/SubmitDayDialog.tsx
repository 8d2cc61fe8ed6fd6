import {calculateVariance, formatCount, formatPaise} from '@dinavaravu/domain';
import Send from 'lucide-react-native/icons/send';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {CloseSubmission} from '../../../features/day/closeForm';
import {
  selectFailedRecordCount,
  selectUnvisitedCount,
} from '../../../features/day/closeSelectors';
import {submitDay} from '../../../features/daySessions/submitDay';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {Column, ConfirmDialog, Divider, SummaryLine} from '../../ui';

type Props = {
  submission: CloseSubmission;
  onSubmitted: () => void;
  onClose: () => void;
};

export const SubmitDayDialog: FC<Props> = ({
  submission,
  onSubmitted,
  onClose,
}) => {
  const {daySessionId, countedCash, expectedCash} = submission;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const failedCount = useAppSelector(state =>
    selectFailedRecordCount(state, daySessionId),
  );
  const unvisitedCount = useAppSelector(state =>
    selectUnvisitedCount(state, daySessionId),
  );
  const variance = calculateVariance(countedCash, expectedCash);

  const confirmSubmission = (): void => {
    try {
      dispatch(submitDay({...submission, unvisitedCount}));
      onSubmitted();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <ConfirmDialog
      isVisible
      icon={Send}
      title={t('day.confirmTitle')}
      message={t('day.confirmMessage')}
      confirmLabel={t('day.submit')}
      error={errorMessage}
      onConfirm={confirmSubmission}
      onCancel={onClose}>
      <Column gap="sm">
        <Divider />
        <SummaryLine
          label={t('day.countedCash')}
          value={formatPaise(countedCash)}
        />
        <SummaryLine
          label={t('day.variance')}
          value={formatPaise(variance)}
          tone={variance === 0 ? 'success' : 'danger'}
        />
        {unvisitedCount ? (
          <SummaryLine
            label={t('day.notVisited')}
            value={formatCount(unvisitedCount)}
          />
        ) : null}
        {failedCount > 0 && (
          <SummaryLine
            label={t('domain.syncState.failed')}
            value={formatCount(failedCount)}
            tone="danger"
          />
        )}
      </Column>
    </ConfirmDialog>
  );
};
