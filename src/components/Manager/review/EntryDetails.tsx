import {formatPaise} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, Column, Divider, SummaryLine} from '../../ui';
import {FlagCheck} from '../flags/FlagCheck';
import {FlagExplanations} from '../flags/FlagExplanations';

type Props = {
  entry: Schemas['ReviewEntry'];
  /** Called before another screen opens. */
  onLeave: () => void;
};

export const EntryDetails: FC<Props> = ({entry, onLeave}) => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {receiptNo, upiRef, skipNote, loanAccountId} = entry;

  const openLoan = (): void => {
    onLeave();
    navigate('LoanAccount', {loanAccountId});
  };

  return (
    <>
      <Divider />
      <Column gap="sm">
        {receiptNo ? (
          <SummaryLine label={t('receipt.number')} value={receiptNo} />
        ) : null}
        {upiRef ? (
          <SummaryLine label={t('receipt.upiReference')} value={upiRef} />
        ) : null}
        {skipNote ? (
          <SummaryLine label={t('common.note')} value={skipNote} />
        ) : null}
        <SummaryLine
          label={t('domain.instalment')}
          value={formatPaise(entry.dueAmount)}
        />
        <SummaryLine
          label={t('review.outstandingBefore')}
          value={formatPaise(entry.outstandingBefore)}
        />
      </Column>
      <Divider />
      <FlagExplanations flags={entry.flags} />
      <FlagCheck entry={entry} />
      <Button variant="link" label={t('review.openLoan')} onPress={openLoan} />
    </>
  );
};
