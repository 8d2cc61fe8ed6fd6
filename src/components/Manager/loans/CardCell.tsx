import type {CardStatus} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {colors, sizes, tones} from '../../../theme';
import {Text} from '../../ui';
import {CARD_STATUS_STYLES} from './cardStyles';

type Props = {
  /** Null for an empty cell. */
  date: string | null;
  status: CardStatus | undefined;
  isToday: boolean;
  /** Names the month, for a grid that is not a calendar. */
  hasMonth: boolean;
};

export const CardCell: FC<Props> = ({date, status, isToday, hasMonth}) => {
  const {t} = useTranslation();
  const {formatDayMonth} = useDateFormat();
  if (!date) {
    return <View style={styles.cell} />;
  }
  const statusStyle = status && CARD_STATUS_STYLES[status];
  const Icon = statusStyle?.icon;
  const tone = isToday && status === 'upcoming' ? 'accent' : statusStyle?.tone;
  const dateText = formatDayMonth(date);
  return (
    <View
      accessible
      role="img"
      aria-label={
        status
          ? `${dateText}: ${t(`collectionCard.status.${status}`)}`
          : dateText
      }
      style={[
        styles.cell,
        tone && {backgroundColor: tones[tone].tint},
        isToday && styles.today,
      ]}>
      <Text
        variant="caption"
        align="center"
        weight={status ? 'semiBold' : 'regular'}
        tone={tone ?? 'secondary'}>
        {hasMonth ? dateText : Number(date.slice(-2))}
      </Text>
      {Icon && (
        <Icon color={tones[statusStyle.tone].text} size={sizes.iconSmall} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.transparent,
    borderRadius: 10,
    borderWidth: 2,
  },
  today: {borderColor: colors.brand},
});
