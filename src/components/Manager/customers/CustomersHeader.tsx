import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {FC, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {selectCustomers} from '../../../features/records/customerSelectors';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../store/hooks';
import {SyncBadge} from '../../common/SyncBadge';
import {IconButton, SegmentedControl, TabHeader} from '../../ui';

export type Segment = 'customers' | 'lines';

export type SegmentProps = {onSegmentChange: (segment: Segment) => void};

type Props = SegmentProps & {segment: Segment; children?: ReactNode};

export const CustomersHeader: FC<Props> = ({
  segment,
  onSegmentChange,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnlyReason() !== null;
  const customerCount = useAppSelector(state => selectCustomers(state).length);
  const hasCustomers = customerCount > 0;
  return (
    <TabHeader
      title={t('tabs.customers')}
      subtitle={
        hasCustomers ? t('customers.count', {count: customerCount}) : null
      }
      actions={
        <>
          <SyncBadge />
          {hasCustomers && (
            <IconButton
              icon={FileSpreadsheet}
              label={t('import.title')}
              isDisabled={isReadOnly}
              onPress={() => navigation.navigate('Import')}
            />
          )}
        </>
      }>
      <SegmentedControl
        label={t('customers.segments')}
        options={[
          {value: 'customers', label: t('tabs.customers')},
          {value: 'lines', label: t('lines.title')},
        ]}
        value={segment}
        onChange={onSegmentChange}
      />
      {children}
    </TabHeader>
  );
};
