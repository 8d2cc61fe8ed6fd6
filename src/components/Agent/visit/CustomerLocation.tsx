import {getCoordinates} from '@dinavaravu/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {PhotoThumbnail} from '../../common/PhotoThumbnail';
import {
  ListCard,
  ListRow,
  SectionHeader,
  SwitchRow,
  useFormField,
} from '../../ui';

type Props = {customer: Schemas['Customer']; isRecordable: boolean};

export const CustomerLocation: FC<Props> = ({customer, isRecordable}) => {
  const {t} = useTranslation();
  const {value, setValue} = useFormField<boolean>('isPinRequested');
  const {name, address, photoKey} = customer;
  const isPinOffered = isRecordable && !getCoordinates(customer);
  const hasDetails = Boolean(address || photoKey);

  return (
    (hasDetails || isPinOffered) && (
      <>
        <SectionHeader title={t('visit.address')} />
        <ListCard>
          {hasDetails && (
            <ListRow
              icon={MapPin}
              leading={
                photoKey ? (
                  <PhotoThumbnail photoKey={photoKey} label={name} />
                ) : null
              }
              title={address || name}
            />
          )}
          {isPinOffered && (
            <SwitchRow
              icon={MapPinPlus}
              tone="info"
              label={t('visit.savePin')}
              description={t('visit.savePinHint')}
              isOn={value}
              onChange={setValue}
            />
          )}
        </ListCard>
      </>
    )
  );
};
