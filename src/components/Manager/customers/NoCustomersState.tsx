import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useReadOnlyReason} from '../../../features/sync/useReadOnlyReason';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, EmptyState} from '../../ui';

export const NoCustomersState: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isReadOnly = useReadOnlyReason() !== null;
  return (
    <EmptyState
      icon={Users}
      title={t('customers.emptyTitle')}
      message={t('customers.emptyMessage')}>
      <Button
        icon={CirclePlus}
        label={t('customers.add')}
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('CustomerForm')}
      />
      <Button
        variant="outline"
        icon={FileSpreadsheet}
        label={t('import.title')}
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
};
