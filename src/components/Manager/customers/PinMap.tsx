import type {Coordinates} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fitRegion} from '../../../features/map/mapRegion';
import {useServices} from '../../../hooks/useServices';
import type {MapViewProps} from '../../../services/map';
import {colors, radii} from '../../../theme';
import {getInitials} from '../../../utils/getInitials';

type Props = Pick<MapViewProps, 'onMapPress'> & {
  customerName: string;
  pin: Coordinates | null;
  /** Where the map opens without a pin. */
  initialCenter?: Coordinates;
};

/** Fills the body of a sheet. */
export const PinMap: FC<Props> = ({
  customerName,
  pin,
  initialCenter,
  onMapPress,
}) => {
  const {t} = useTranslation();
  const {MapView} = useServices().map;
  const center = pin ?? initialCenter;
  const marker = pin && {
    ...pin,
    id: 'customer',
    title: t('customers.pin.label'),
    label: getInitials(customerName),
    backgroundColor: colors.brand,
    labelColor: colors.text,
  };
  return (
    <View style={styles.frame}>
      <MapView
        markers={marker ? [marker] : []}
        initialRegion={fitRegion(center ? [center] : [])}
        onMapPress={onMapPress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderRadius: radii.card,
  },
});
