import {isAlertFlag} from '@dinavaravu/domain';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {sizes, tones} from '../../../theme';
import {Column, Row, Text} from '../../ui';

export const FlagExplanations: FC<Pick<Schemas['ReviewEntry'], 'flags'>> = ({
  flags,
}) => {
  const {t} = useTranslation();
  return flags.map(flag => {
    const tone = isAlertFlag(flag) ? 'danger' : 'warning';
    const Icon = isAlertFlag(flag) ? Flag : MapPinOff;
    return (
      <Column key={flag}>
        <Row>
          <Icon color={tones[tone].text} size={sizes.iconSmall} />
          <Column isFlexible>
            <Text variant="label" tone={tone}>
              {t(`flags.${flag}.title`)}
            </Text>
          </Column>
        </Row>
        <Text tone="secondary">{t(`flags.${flag}.explanation`)}</Text>
      </Column>
    );
  });
};
