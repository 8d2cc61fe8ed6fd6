import ImageOff from 'lucide-react-native/icons/image-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {type FC, type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {
  buildDayRows,
  DAY_SECTIONS,
  type DayRow,
  type DaySection,
} from '../../../features/review/dayRows';
import {spacing} from '../../../theme';
import {
  EmptyState,
  ListCardItem,
  ScreenList,
  SectionHeader,
  SegmentedControl,
} from '../../ui';
import {DayItemRow} from './DayItemRow';
import {PhotoRow} from './PhotoRow';

const EMPTY_ICONS = {
  entries: ListChecks,
  expenses: ReceiptText,
  photos: ImageOff,
};

type Props = {
  close: Schemas['CloseDetail'] | undefined;
  /** The day's reconciliation. Without `close` it is a loading, empty or error state, which fills the list. */
  summary: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenRecord: (recordId: string) => void;
};

/** A day's exceptions, then its entries, expenses or photos. */
export const DayList: FC<Props> = ({
  close,
  summary,
  onOpenRecord,
  ...refreshProps
}) => {
  const {t} = useTranslation();
  const [section, setSection] = useState<DaySection>('entries');
  const rows = useMemo(
    () => (close ? buildDayRows(close, section) : []),
    [close, section],
  );

  const renderRow = ({item: row}: {item: DayRow}): ReactElement => {
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeader title={t(`review.group.${row.groupName}`)} />
          </View>
        );
      case 'item':
        return (
          <View style={row.isLast && styles.spaced}>
            <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
              <DayItemRow item={row.item} onOpenRecord={onOpenRecord} />
            </ListCardItem>
          </View>
        );
      case 'sections':
        return (
          <View style={styles.spaced}>
            <SegmentedControl
              label={t('review.records')}
              options={DAY_SECTIONS.map(value => ({
                value,
                label: t(`review.section.${value}`, {
                  itemCount: row.counts[value],
                }),
              }))}
              value={section}
              onChange={setSection}
            />
          </View>
        );
      case 'photos':
        return <PhotoRow photos={row.photos} />;
      case 'empty':
        return (
          <EmptyState
            isCompact
            icon={EMPTY_ICONS[section]}
            title={t(`review.emptySection.${section}`)}
          />
        );
    }
  };

  return (
    <ScreenList
      {...refreshProps}
      variant="plain"
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={close && summary}
      ListEmptyComponent={summary}
    />
  );
};

const styles = StyleSheet.create({
  heading: {paddingBottom: spacing.sm},
  spaced: {paddingBottom: spacing.md},
});
