import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../api/types';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {Card, Column, Divider, IconTile, Row, Text} from '../../ui';
import {ActivityDetailLine} from './ActivityDetailLine';
import {ACTIVITY_STYLES} from './activityStyles';

export const ActivityCard = memo(
  ({activity}: {activity: Schemas['Activity']}) => {
    const {t} = useTranslation();
    const {formatDateTime} = useDateFormat();
    const {kind, staffName, subjectName, createdAt, details} = activity;
    // A refused record may refer to nobody, so its sentence has no subject.
    const isRefusal = kind === 'record_refused' || kind === 'void_refused';
    return (
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile {...ACTIVITY_STYLES[kind]} />
          <Column isFlexible>
            <Text variant="label">
              {t([`activity.kind.${kind}`, 'activity.kind.other'], {
                subjectName,
              })}
              {isRefusal && subjectName ? ` · ${subjectName}` : ''}
            </Text>
            <Text variant="caption" tone="secondary">
              {t('activity.author', {staffName})}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatDateTime(createdAt)}
            </Text>
          </Column>
        </Row>
        {details.length > 0 && (
          <>
            <Divider />
            <Column gap="xs">
              {details.map(detail => (
                <ActivityDetailLine key={detail.field} {...detail} />
              ))}
            </Column>
          </>
        )}
      </Card>
    );
  },
);
