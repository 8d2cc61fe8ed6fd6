import {type FC, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCustomersByLineId} from '../../../features/records/customerSelectors';
import {selectLines} from '../../../features/records/lineSelectors';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {OptionSheet} from '../../ui';

type Props = {onSelect: (customerId: string) => void; onClose: () => void};

export const CustomerPickerSheet: FC<Props> = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const lines = useAppSelector(selectLines);
  const customersByLineId = useAppSelector(selectCustomersByLineId);
  const options = useMemo(
    () =>
      lines.flatMap(line =>
        (customersByLineId.get(line.id) ?? []).map(({id, name, phone}) => ({
          value: id,
          label: name,
          description: joinLabels(line.name, phone),
        })),
      ),
    [lines, customersByLineId],
  );
  return (
    <OptionSheet
      isVisible
      title={t('reports.statement.title')}
      subtitle={
        options.length > 0
          ? t('reports.statement.chooseCustomer')
          : t('reports.statement.noCustomers')
      }
      options={options}
      value={null}
      onChange={onSelect}
      onClose={onClose}
    />
  );
};
