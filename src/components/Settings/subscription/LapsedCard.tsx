import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {Button, Card, Column, IconTile, Row, SplitRow, Text} from '../../ui';
import {RestoreButton} from './RestoreButton';

export const LapsedCard: FC = () => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={Lock} tone="danger" />
        <Column isFlexible>
          <Text variant="label">{t('sync.lapsedTitle')}</Text>
          <Text variant="caption" tone="secondary">
            {t('sync.lapsedOwnerMessage')}
          </Text>
        </Column>
      </Row>
      <SplitRow>
        <RestoreButton />
        <Button
          label={t('subscription.renew')}
          onPress={() => navigation.navigate('Subscription')}
        />
      </SplitRow>
    </Card>
  );
};
