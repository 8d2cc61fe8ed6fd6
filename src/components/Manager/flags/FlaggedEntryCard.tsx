import {type FC, memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Schemas} from '../../../api/types';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useDateFormat} from '../../../hooks/useDateFormat';
import {preventLineBreaks} from '../../../utils/preventLineBreaks';
import {AmountText, Card, Column, Divider, ListRow} from '../../ui';
import {describeReviewEntry} from '../review/describeRecord';
import {FlagCheck} from './FlagCheck';
import {FlagExplanations} from './FlagExplanations';

export const FlaggedEntryCard: FC<{entry: Schemas['ReviewEntry']}> = memo(
  ({entry}) => {
    const {t} = useTranslation();
    const {formatDay} = useDateFormat();
    const {navigate} = useAppNavigation();
    const {title, icon, tone} = describeReviewEntry(t, entry);
    return (
      <Card style={styles.card}>
        <ListRow
          hasChevron
          icon={icon}
          tone={tone}
          title={title}
          subtitle={`${entry.agentName} · ${preventLineBreaks(formatDay(entry.date))}`}
          trailing={
            entry.amount > 0 && (
              <AmountText
                paise={entry.amount}
                isStruckThrough={Boolean(entry.voidedAt)}
              />
            )
          }
          onPress={() =>
            navigate('DayDetail', {
              daySessionId: entry.daySessionId,
              recordId: entry.id,
            })
          }
        />
        <Divider />
        <Column gap="md">
          <FlagExplanations flags={entry.flags} />
          {/* The list recycles this card, and a pending check must not move to another entry. */}
          <FlagCheck key={entry.id} entry={entry} />
        </Column>
      </Card>
    );
  },
);

const styles = StyleSheet.create({card: {paddingTop: 2}});
