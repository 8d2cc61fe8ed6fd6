import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Sortable from 'react-native-sortables';
import type {Schemas} from '../../../api/types';
import {colors, sizes, spacing} from '../../../theme';
import {Card, Column, IconButton, IconTile, Row, Text} from '../../ui';

type Props = {
  customer: Schemas['Customer'];
  /** Starts at 1. */
  routeNumber: number;
  isDisabled: boolean;
  onMovePress: (customer: Schemas['Customer']) => void;
};

export const RouteOrderRow = memo<Props>(
  ({customer, routeNumber, isDisabled, onMovePress}) => {
    const {t} = useTranslation();
    return (
      <Card style={styles.card}>
        <Sortable.Handle>
          <Row testID="drag-handle" gap="xs" style={styles.handle}>
            <GripVertical color={colors.textSecondary} size={sizes.icon} />
            <IconTile text={String(routeNumber)} />
          </Row>
        </Sortable.Handle>
        <Column isFlexible>
          <Text variant="label">{customer.name}</Text>
          {customer.address ? (
            <Text variant="caption" tone="secondary">
              {customer.address}
            </Text>
          ) : null}
        </Column>
        <IconButton
          variant="plain"
          tone="brand"
          icon={ArrowUpDown}
          label={t('lines.order.move', {name: customer.name})}
          isDisabled={isDisabled}
          onPress={() => onMovePress(customer)}
        />
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  handle: {minHeight: sizes.touchTarget},
});
