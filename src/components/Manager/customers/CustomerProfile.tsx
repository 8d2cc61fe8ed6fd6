import {getCoordinates} from '@dinavaravu/domain';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {sizes} from '../../../theme';
import {formatPhone} from '../../../utils/phone';
import {CallButton} from '../../common/CallButton';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {Avatar, BottomSheet, ListCard, ListRow} from '../../ui';
import {PinMap} from './PinMap';

export const CustomerProfile: FC<{customer: Schemas['Customer']}> = ({
  customer,
}) => {
  const {t} = useTranslation();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const {name, phone, address, photoKey} = customer;
  const pin = getCoordinates(customer);
  return (
    <>
      <ListCard>
        <ListRow
          leading={
            photoKey ? (
              <PhotoThumbnail
                photoKey={photoKey}
                label={t('customers.form.photo')}
                size={56}
              />
            ) : (
              <Avatar name={name} size={sizes.tile} />
            )
          }
          title={phone ? formatPhone(phone) : t('customers.noPhone')}
          titleTone={phone ? 'default' : 'secondary'}
          trailing={<CallButton customer={customer} />}
        />
        {address ? (
          <ListRow
            icon={House}
            tone="brand"
            title={t('customers.form.address')}
            subtitle={address}
          />
        ) : null}
        {pin ? (
          <ListRow
            icon={MapPin}
            tone="success"
            title={t('customers.pin.show')}
            onPress={() => setIsMapOpen(true)}
          />
        ) : (
          <ListRow
            icon={MapPinOff}
            title={t('customers.pin.none')}
            titleTone="secondary"
          />
        )}
      </ListCard>
      <BottomSheet
        isVisible={isMapOpen}
        isScrollable={false}
        title={name}
        subtitle={address ?? undefined}
        onClose={() => setIsMapOpen(false)}>
        <PinMap customerName={name} pin={pin} />
      </BottomSheet>
    </>
  );
};
