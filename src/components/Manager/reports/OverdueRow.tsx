import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {joinLabels} from '../../../utils/joinLabels';
import {AmountText, Avatar, ListRow, Text} from '../../ui';

export const OverdueRow = memo<{account: Schemas['OverdueAccount']}>(
  ({account}) => {
    const {t} = useTranslation();
    const navigation = useAppNavigation();
    return (
      <ListRow
        leading={<Avatar name={account.customerName} size={36} />}
        title={account.customerName}
        subtitle={joinLabels(account.lineName, account.accountNumber)}
        trailing={
          <View>
            <AmountText align="right" paise={account.overdueAmount} />
            <Text variant="caption" tone="error" align="right">
              {t('reports.overdue.daysPastDue', {count: account.daysPastDue})}
            </Text>
          </View>
        }
        onPress={() =>
          navigation.navigate('LoanAccount', {loanAccountId: account.id})
        }
      />
    );
  },
);
