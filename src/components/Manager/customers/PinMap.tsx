import type {Coordinates} from '@dinavaravu/domain';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../../hooks/useServices';
import type {MapViewProps} from '../../../services/map';
import {colors, radii} from '../../../theme';
import {getInitials} from '../../../utils/getInitials';

type Props = Pick<MapViewProps, 'initialCenter' | 'onMapPress'> & {
  customerName: string;
  pin: Coordinates | null;
};

/** Fills the body of a sheet. */
export const PinMap: FC<Props> = ({customerName, pin, ...mapProps}) => {
  const {t} = useTranslation();
  const {MapView} = useServices().map;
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
      <MapView {...mapProps} markers={marker ? [marker] : []} />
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
