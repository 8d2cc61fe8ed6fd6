import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {findCurrentSubmission} from '../../../features/review/dayRecords';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {preventLineBreaks} from '../../../utils/preventLineBreaks';
import {DayTotalsLines} from '../../common/DayTotalsLines';
import {Badge, Card, Column, Divider, Row, SummaryLine, Text} from '../../ui';

const SubmissionDetails: FC<{submission: Schemas['CloseSubmission']}> = ({
  submission,
}) => {
  const {t} = useTranslation();
  const {formatDateTime} = useDateFormat();
  const {denominations, reviewedAt} = submission;
  return (
    <>
      <Divider />
      {denominations && (
        <Column gap="xs">
          <Text variant="caption" tone="secondary">
            {t('review.notesCounted')}
          </Text>
          <Row
            isWrapping
            gap="xs"
            role="group"
            aria-label={t('review.notesCounted')}>
            {denominations.notes
              .filter(({count}) => count > 0)
              .map(({rupees, count}) => (
                <Badge key={rupees} label={`₹${rupees} × ${count}`} />
              ))}
            {denominations.coinsAmount > 0 && (
              <Badge
                label={t('review.coins', {
                  amount: formatPaise(denominations.coinsAmount),
                })}
              />
            )}
          </Row>
        </Column>
      )}
      <Column>
        <Text variant="caption" tone="secondary">
          {t('review.submittedBy', {
            name: submission.submittedByName,
            time: preventLineBreaks(formatDateTime(submission.receivedAt)),
          })}
        </Text>
        {reviewedAt ? (
          <Text variant="caption" tone="secondary">
            {t('review.approvedBy', {
              name: submission.reviewedByName,
              time: preventLineBreaks(formatDateTime(reviewedAt)),
            })}
          </Text>
        ) : null}
      </Column>
    </>
  );
};

export const CashBreakdown: FC<{close: Schemas['CloseDetail']}> = ({close}) => {
  const {t} = useTranslation();
  const submission = findCurrentSubmission(close);
  return (
    <Card>
      <DayTotalsLines totals={close.totals} />
      <SummaryLine
        isTotal
        label={t('day.expectedCash')}
        value={formatPaise(close.totals.expectedCash)}
      />
      {submission && <SubmissionDetails submission={submission} />}
    </Card>
  );
};
