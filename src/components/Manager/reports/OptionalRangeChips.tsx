import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {useAppSelector} from '../../../store/hooks';
import {ChipRow, type DateRange, DateRangeSheet} from '../../ui';

type Props = {
  range: DateRange | null;
  onChange: (range: DateRange | null) => void;
};

/** Chooses between all dates, which is null, and a picked range of any length. */
export const OptionalRangeChips: FC<Props> = ({range, onChange}) => {
  const {t} = useTranslation();
  const {formatDateRange} = useDateFormat();
  const today = useAppSelector(selectBusinessDate);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ChipRow
        label={t('reports.dates')}
        options={[
          {value: 'all', label: t('reports.range.all')},
          {
            value: 'picked',
            label: range
              ? formatDateRange(range.from, range.to)
              : t('reports.range.picked'),
          },
        ]}
        value={range ? 'picked' : 'all'}
        onChange={value =>
          value === 'all' ? onChange(null) : setIsSheetVisible(true)
        }
      />
      <DateRangeSheet
        isVisible={isSheetVisible}
        title={t('reports.range.picked')}
        value={range}
        maxDate={today}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};
