import {isAdjustmentKind} from '@dinavaravu/domain';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {HistoryItem} from '../../../features/loans/loanHistory';
import {selectSyncState} from '../../../features/records/moneyRecordSelectors';
import {selectBusinessDate} from '../../../features/sync/selectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {translateReason} from '../../../locales/translateReason';
import {useAppSelector} from '../../../store/hooks';
import {sizes} from '../../../theme';
import {joinLabels} from '../../../utils/joinLabels';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {
  describeEntry,
  ENTRY_KIND_STYLES,
  VOIDED_STYLE,
} from '../../common/recordStyles';
import {SYNC_STATUS_STYLES} from '../../common/SyncBadge';
import {AmountText, Badge, Column, ListRow, Row, Text} from '../../ui';
import {CARD_STATUS_STYLES} from './cardStyles';

export const HistoryRow = memo<{item: HistoryItem}>(({item}) => {
  const {t} = useTranslation();
  const {formatDate, formatDay} = useDateFormat();
  const navigation = useAppNavigation();
  const syncState = useAppSelector(state => selectSyncState(state, item.id));
  const today = useAppSelector(selectBusinessDate);
  const {kind, date, daySessionId, proofKey, isVoided} = item;

  const kindProps = isAdjustmentKind(kind)
    ? {...CARD_STATUS_STYLES.waived, title: t(`domain.adjustmentKind.${kind}`)}
    : {...ENTRY_KIND_STYLES[kind], title: describeEntry(t, {...item, kind})};
  const dateText =
    date.slice(0, 4) === today.slice(0, 4) ? formatDay(date) : formatDate(date);
  const detail = isVoided
    ? joinLabels(t('domain.voided'), translateReason(t, item.voidReason))
    : item.note;

  return (
    <Row gap="md">
      {proofKey ? (
        <View style={styles.thumbnail}>
          <PhotoThumbnail
            photoKey={proofKey}
            size={sizes.tile}
            label={t('loans.history.proof')}
          />
        </View>
      ) : null}
      <Column isFlexible>
        <ListRow
          {...kindProps}
          {...(isVoided && VOIDED_STYLE)}
          {...(proofKey && {icon: undefined})}
          subtitle={joinLabels(dateText, item.staffName)}
          trailing={
            kind !== 'skip' && (
              <AmountText paise={item.amount} isStruckThrough={isVoided} />
            )
          }
          hasChevron={false}
          onPress={
            daySessionId
              ? () => navigation.navigate('DayDetail', {daySessionId})
              : undefined
          }>
          {detail ? (
            <Text variant="caption" tone={isVoided ? 'danger' : 'secondary'}>
              {detail}
            </Text>
          ) : null}
          {syncState !== 'synced' && (
            <Badge
              {...SYNC_STATUS_STYLES[syncState]}
              label={t(`domain.syncState.${syncState}`)}
            />
          )}
        </ListRow>
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  // Cancels the part of the touch target outside the photo, so the titles stay aligned.
  thumbnail: {marginHorizontal: (sizes.tile - sizes.touchTarget) / 2},
});
