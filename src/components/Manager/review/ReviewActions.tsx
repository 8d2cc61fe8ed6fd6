import {formatPaise, type ReviewDecision} from '@dinavaravu/domain';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorCode} from '../../../api/errors';
import type {Schemas} from '../../../api/types';
import {useReviewClose} from '../../../features/review/commands';
import {isCheckPending} from '../../../features/review/dayRecords';
import {useReviewDisabledReason} from '../../../features/review/useReviewDisabledReason';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {
  Banner,
  Button,
  Column,
  ConfirmDialog,
  ReasonSheet,
  Row,
  showToast,
  SummaryLine,
} from '../../ui';
import {formatVariance} from './formatVariance';

const REJECT_REASONS = [
  'recount',
  'wrongEntry',
  'wrongExpense',
  'upiNotReceived',
] as const;

type Close = Schemas['CloseDetail'];

/** Holds the close as it was when the reviewer chose, because a refetch may replace it. */
type Draft = {decision: ReviewDecision; close: Close};

export const ReviewActions: FC<{close: Close}> = ({close}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const disabledReason = useReviewDisabledReason(close.agentId);
  const command = useReviewClose();
  const [draft, setDraft] = useState<Draft | null>(null);
  const {submissionId, totals, countedCash, variance, agentName, entries} =
    draft?.close ?? close;
  const uncheckedCount = entries.filter(isCheckPending).length;
  const error = command.error && getErrorMessage(command.error);

  if (disabledReason) {
    return <Banner message={disabledReason} />;
  }
  if (submissionId === null || countedCash === null || variance === null) {
    return null;
  }

  const startReview = (decision: ReviewDecision): void => {
    command.reset();
    setDraft({decision, close});
  };

  const sendReview = async (
    decision: ReviewDecision,
    rejectReason?: string,
  ): Promise<void> => {
    try {
      await command.mutateAsync({submissionId, totals, decision, rejectReason});
      showToast(t(`review.done.${decision}`, {name: agentName}));
      setDraft(null);
    } catch (cause) {
      if (getErrorCode(cause) === 'totals_changed') {
        setDraft(null);
      } else if (getErrorCode(cause) === 'already_reviewed') {
        setDraft(null);
        showToast(getErrorMessage(cause), 'info');
      }
    }
  };

  return (
    <>
      {getErrorCode(command.error) === 'totals_changed' && (
        <Banner tone="danger" message={t('errors.totals_changed')} />
      )}
      <Row isWrapping>
        <Button
          variant="danger"
          style={styles.button}
          label={t('review.reject')}
          onPress={() => startReview('rejected')}
        />
        <Button
          style={styles.button}
          label={t('review.approve')}
          onPress={() => startReview('approved')}
        />
      </Row>
      <ConfirmDialog
        isVisible={draft?.decision === 'approved'}
        title={t('review.approveTitle', {name: agentName})}
        message={t('review.approveMessage')}
        confirmLabel={t('review.approve')}
        isLoading={command.isPending}
        error={error}
        onConfirm={() => sendReview('approved')}
        onCancel={() => setDraft(null)}>
        <Column gap="sm">
          <SummaryLine
            label={t('day.countedCash')}
            value={formatPaise(countedCash)}
          />
          <SummaryLine
            label={t('domain.method.upi')}
            value={formatPaise(totals.expectedUpi)}
          />
          <SummaryLine
            label={t('day.variance')}
            value={formatVariance(variance)}
            tone={variance === 0 ? 'success' : 'danger'}
          />
        </Column>
        {uncheckedCount > 0 && (
          <Banner
            tone="warning"
            message={t('dashboard.flagged', {count: uncheckedCount})}
          />
        )}
      </ConfirmDialog>
      <ReasonSheet
        isVisible={draft?.decision === 'rejected'}
        title={t('review.rejectTitle')}
        subtitle={t('review.rejectMessage', {name: agentName})}
        reasons={REJECT_REASONS.map(reason => t(`presetReason.${reason}`))}
        confirmLabel={t('review.reject')}
        isLoading={command.isPending}
        error={error}
        onConfirm={reason => sendReview('rejected', reason)}
        onClose={() => setDraft(null)}
      />
    </>
  );
};

// Widths follow the labels, so both Tamil buttons fit in one row at 320 dp.
const styles = StyleSheet.create({button: {flexGrow: 1}});
