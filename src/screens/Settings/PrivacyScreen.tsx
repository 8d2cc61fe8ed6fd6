import {PRIVACY_NOTICE, type PrivacySectionId} from '@dinavaravu/domain';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {FC} from 'react';
import type {IconStyle} from '../../components/common/recordStyles';
import {
  Card,
  Column,
  HeroCard,
  IconTile,
  Row,
  Screen,
  StackHeader,
  Text,
} from '../../components/ui';
import {useLanguage} from '../../hooks/useLanguage';

const SECTION_STYLES: Record<PrivacySectionId, IconStyle> = {
  personalData: {icon: NotebookText, tone: 'brand'},
  location: {icon: MapPin, tone: 'info'},
  photos: {icon: Camera, tone: 'success'},
  access: {icon: Eye, tone: 'warning'},
  storage: {icon: Smartphone, tone: 'info'},
  retention: {icon: Clock, tone: 'brand'},
  rights: {icon: UserCheck, tone: 'success'},
};

/** Also shown before sign-in, so it reads neither the workspace nor the server. */
export const PrivacyScreen: FC = () => {
  const {title, summary, sections} = PRIVACY_NOTICE[useLanguage()];
  return (
    <Screen header={<StackHeader title={title} />}>
      <HeroCard>
        <Row>
          <IconTile icon={ShieldCheck} tone="plain" />
        </Row>
        <Text variant="label">{summary}</Text>
      </HeroCard>
      {sections.map(({id, heading, paragraphs}) => (
        <Card key={id}>
          <Row gap="md">
            <IconTile {...SECTION_STYLES[id]} />
            <Column isFlexible>
              <Text role="heading" variant="heading">
                {heading}
              </Text>
            </Column>
          </Row>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} tone="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
};
