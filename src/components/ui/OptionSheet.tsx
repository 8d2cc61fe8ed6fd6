import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {buildSearchText, createSearchMatcher} from '../../utils/search';
import {BottomSheet} from './BottomSheet';
import {Column} from './Column';
import {NoResultsState} from './NoResultsState';
import {SearchField} from './SearchField';
import {OptionCard} from './OptionCard';
import type {ChoiceProps, Option, SheetProps} from './types';

type Props<Value extends string> = SheetProps &
  Omit<ChoiceProps<Value>, 'label'> & {subtitle?: string; footer?: ReactNode};

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;

/** Choosing an option calls `onChange` and then `onClose`. */
export const OptionSheet = <Value extends string>({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}: Props<Value>): ReactElement => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;

  const closeSheet = () => {
    setQuery('');
    onClose();
  };

  const matchesQuery = createSearchMatcher(query);
  const isMatch = ({label, description}: Option<Value>) =>
    matchesQuery(buildSearchText([label, description]));

  const renderOption = (option: Option<Value>) => (
    <OptionCard
      {...option}
      isSelected={option.value === value}
      onPress={() => {
        onChange(option.value);
        closeSheet();
      }}
    />
  );

  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={!isSearchable}
      onClose={closeSheet}>
      {isSearchable && (
        <SearchField
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <Column
        role="radiogroup"
        aria-label={sheetProps.title}
        gap="sm"
        isFlexible={isSearchable}>
        {isSearchable ? (
          <FlashList
            data={options.filter(isMatch)}
            keyExtractor={option => option.value}
            renderItem={({item}) => (
              <View style={styles.item}>{renderOption(item)}</View>
            )}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{disabled: true}}
            ListEmptyComponent={NoResultsState}
          />
        ) : (
          options.map(option => (
            <View key={option.value}>{renderOption(option)}</View>
          ))
        )}
      </Column>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({item: {paddingBottom: spacing.sm}});
