import MapIcon from 'lucide-react-native/icons/map';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, SectionHeader} from '../../ui';

export const AgentsHeading: FC = () => {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return (
    <SectionHeader
      title={t('dashboard.agents')}
      trailing={
        <Button
          variant="link"
          icon={MapIcon}
          label={t('dashboard.map.open')}
          onPress={() => navigate('AgentMap')}
        />
      }
    />
  );
};
