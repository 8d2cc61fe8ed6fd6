import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {colors, sizes} from '../../../theme';
import {joinLabels} from '../../../utils/joinLabels';
import {Text, Touchable} from '../../ui';

/** Names the agent's day that `record` belongs to, and opens its close. */
export const DayBookHeading: FC<{record: Schemas['DayBookRecord']}> = ({
  record: {date, agentName, daySessionId},
}) => {
  const {formatDay} = useDateFormat();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('DayDetail', {daySessionId})}
      style={styles.heading}>
      <Text variant="label" weight="semiBold" style={styles.title}>
        {joinLabels(formatDay(date), agentName)}
      </Text>
      <ChevronRight color={colors.textSecondary} size={sizes.icon} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: {alignItems: 'center', flexDirection: 'row'},
  title: {flex: 1},
});
