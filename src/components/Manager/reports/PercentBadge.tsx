import {calculateCollectedPercent} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../ui';

type Props = {figures: {collectedAmount: number; targetAmount: number}};

const MIN_SUCCESS_PERCENT = 80;

export const PercentBadge: FC<Props> = ({figures}) => {
  const {t} = useTranslation();
  const percent = calculateCollectedPercent(figures);
  return percent === null ? null : (
    <Badge
      label={t('reports.percentOfDue', {percent})}
      tone={percent >= MIN_SUCCESS_PERCENT ? 'success' : 'warning'}
    />
  );
};
