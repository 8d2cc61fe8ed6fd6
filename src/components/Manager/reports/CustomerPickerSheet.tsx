import {FlashList} from '@shopify/flash-list';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCustomerSearch} from '../../../features/customers/useCustomerSearch';
import {selectLinesById} from '../../../features/records/lineSelectors';
import {useAppSelector} from '../../../store/hooks';
import {joinLabels} from '../../../utils/joinLabels';
import {formatPhone} from '../../../utils/phone';
import {preventLineBreaks} from '../../../utils/preventLineBreaks';
import {
  Avatar,
  BottomSheet,
  ListRow,
  NoResultsState,
  SearchField,
  Text,
} from '../../ui';

type Props = {onSelect: (customerId: string) => void; onClose: () => void};

export const CustomerPickerSheet: FC<Props> = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const linesById = useAppSelector(selectLinesById);
  const [query, setQuery] = useState('');
  const {matches, loadNextPage} = useCustomerSearch(query, undefined);
  return (
    <BottomSheet
      isVisible
      isScrollable={false}
      title={t('reports.statement.chooseCustomer')}
      onClose={onClose}>
      <SearchField
        placeholder={t('customers.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        data={matches}
        keyExtractor={customer => customer.id}
        renderItem={({item: {id, name, lineId, phone}}) => (
          <ListRow
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinLabels(
              linesById.get(lineId)?.name,
              phone && preventLineBreaks(formatPhone(phone)),
            )}
            onPress={() => {
              onClose();
              onSelect(id);
            }}
          />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          query ? (
            <NoResultsState />
          ) : (
            <Text tone="secondary" align="center">
              {t('reports.statement.noCustomers')}
            </Text>
          )
        }
        onEndReached={loadNextPage}
      />
    </BottomSheet>
  );
};
