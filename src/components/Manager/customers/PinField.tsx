import type {Coordinates} from '@dinavaravu/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard} from 'react-native';
import {useCurrentPin} from '../../../features/customers/useCurrentPin';
import {useServices} from '../../../hooks/useServices';
import {colors} from '../../../theme';
import {
  Banner,
  Card,
  Column,
  Field,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Text,
  useFormField,
} from '../../ui';
import {PinPickerSheet} from './PinPickerSheet';

export const PinField: FC = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const {value: pin, setValue} = useFormField<Coordinates | null>('pin');
  const {status, requestPin} = useCurrentPin(setValue);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const settingsAction = {
    label: t('photo.openSettings'),
    onPress: () => permissions.openSettings(),
  };

  const openMap = (): void => {
    Keyboard.dismiss();
    setIsMapOpen(true);
  };

  return (
    <Field isOptional label={t('customers.pin.label')}>
      {!pin && status !== 'idle' && status !== 'locating' && (
        <Banner
          tone="warning"
          message={t(`customers.pin.${status}`)}
          action={status === 'blocked' ? settingsAction : undefined}
        />
      )}
      {pin ? (
        <Card>
          <Row>
            <IconTile icon={MapPin} tone="success" />
            <Column isFlexible>
              <Text variant="label" tone="success">
                {t('customers.pin.added')}
              </Text>
            </Column>
            <IconButton
              icon={MapIcon}
              label={t('customers.pin.pickOnMap')}
              onPress={openMap}
            />
            <IconButton
              icon={Trash}
              label={t('customers.pin.remove')}
              onPress={() => setValue(null)}
            />
          </Row>
        </Card>
      ) : (
        <ListCard>
          {status === 'locating' ? (
            <ListRow
              icon={LocateFixed}
              tone="info"
              title={t('customers.pin.locating')}
              trailing={<ActivityIndicator aria-hidden color={colors.brand} />}
            />
          ) : (
            <ListRow
              icon={LocateFixed}
              tone="info"
              title={t('customers.pin.useCurrent')}
              hasChevron={false}
              onPress={requestPin}
            />
          )}
          <ListRow
            icon={MapIcon}
            tone="brand"
            title={t('customers.pin.pickOnMap')}
            onPress={status === 'locating' ? undefined : openMap}
          />
        </ListCard>
      )}
      {isMapOpen && (
        <PinPickerSheet onPick={setValue} onClose={() => setIsMapOpen(false)} />
      )}
    </Field>
  );
};
