import type {DayStatus} from '@dinavaravu/domain';
import Route from 'lucide-react-native/icons/route';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, ListRow} from '../../ui';

type Props = {status: DayStatus; onPress: () => void};

export const OwnDayCard: FC<Props> = ({status, onPress}) => {
  const {t} = useTranslation();
  return (
    <Card
      isHighlighted
      accessibilityLabel={t('dashboard.ownDay')}
      onPress={onPress}
      style={styles.card}>
      <ListRow
        hasChevron
        icon={Route}
        tone="accent"
        title={t('dashboard.ownDay')}
        subtitle={t(`domain.dayStatus.${status}`)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingVertical: 0}});
