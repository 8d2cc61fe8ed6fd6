import ListFilter from 'lucide-react-native/icons/list-filter';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCustomersByLineId} from '../../../features/records/customerSelectors';
import {selectLines} from '../../../features/records/lineSelectors';
import {useAppSelector} from '../../../store/hooks';
import {IconButton, OptionSheet} from '../../ui';

type Props = {
  lineId: string | undefined;
  onChange: (lineId: string | undefined) => void;
};

const ALL_LINES = 'all';

export const LineFilterButton = memo<Props>(({lineId, onChange}) => {
  const {t} = useTranslation();
  const lines = useAppSelector(selectLines);
  const customersByLineId = useAppSelector(selectCustomersByLineId);
  const [isOpen, setIsOpen] = useState(false);
  const lineOptions = lines.map(line => ({
    value: line.id,
    label: line.name,
    description: t('customers.count', {
      count: customersByLineId.get(line.id)?.length ?? 0,
    }),
  }));
  return (
    <>
      <IconButton
        icon={ListFilter}
        tone={lineId ? 'accent' : undefined}
        label={t('customers.filterByLine')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={t('customers.filterByLine')}
        options={[
          {value: ALL_LINES, label: t('customers.allLines')},
          ...lineOptions,
        ]}
        value={lineId ?? ALL_LINES}
        onChange={value => onChange(value === ALL_LINES ? undefined : value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});
