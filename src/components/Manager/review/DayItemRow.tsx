import {formatPaise} from '@dinavaravu/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {DayItem} from '../../../features/review/dayRows';
import {translateReason} from '../../../locales/translateReason';
import {DAY_STATUS_STYLES} from '../../common/recordStyles';
import {AmountText, ListRow, Text} from '../../ui';
import {RecordRow} from './RecordRow';

type Props = {item: DayItem; onOpenRecord: (recordId: string) => void};

export const DayItemRow: FC<Props> = ({item, onOpenRecord}) => {
  const {t} = useTranslation();
  switch (item.type) {
    case 'record':
      return (
        <RecordRow
          record={item.record}
          onPress={() => onOpenRecord(item.record.id)}
        />
      );
    case 'unvisited':
      return (
        <ListRow
          icon={UserX}
          tone="warning"
          title={t('review.unvisited', {count: item.customerCount})}
        />
      );
    case 'rejection': {
      const {reviewedByName, rejectReason, countedCash} = item.submission;
      return (
        <ListRow
          {...DAY_STATUS_STYLES.rejected}
          title={t('review.rejectedBy', {name: reviewedByName})}
          subtitle={t('review.countedThen', {
            amount: formatPaise(countedCash),
          })}>
          <Text>{`“${translateReason(t, rejectReason)}”`}</Text>
        </ListRow>
      );
    }
    case 'failedItem': {
      const {entityType, description, amount} = item.failedItem;
      return (
        <ListRow
          icon={CloudAlert}
          tone="danger"
          title={t(`review.failedItem.${entityType}`)}
          subtitle={
            entityType === 'void'
              ? translateReason(t, description)
              : description
          }
          trailing={amount > 0 && <AmountText paise={amount} />}>
          <Text variant="caption" tone="secondary">
            {t('review.failedItemHint')}
          </Text>
        </ListRow>
      );
    }
  }
};
