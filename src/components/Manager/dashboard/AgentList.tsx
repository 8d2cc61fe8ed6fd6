import type {ListRenderItem} from '@shopify/flash-list';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../../../api/types';
import {spacing} from '../../../theme';
import {ScreenList} from '../../ui';
import {AgentCard} from './AgentCard';

type Props = {
  /** Without it the list has no rows, and `children` fill the screen. */
  dashboard: Schemas['Dashboard'] | undefined;
  /** Spans the full width and scrolls with the list. */
  header: ReactNode;
  /** Shown between `header` and the first agent. */
  children: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
};

/** The Dashboard's scrolling body, which renders only the agents near the viewport. */
export const AgentList: FC<Props> = ({
  dashboard,
  header,
  children,
  ...refreshProps
}) => {
  const agents = dashboard?.agents ?? [];
  const renderAgent: ListRenderItem<Schemas['AgentProgress']> = ({item}) =>
    dashboard ? (
      <View style={styles.row}>
        <AgentCard
          agent={item}
          date={dashboard.date}
          nowMs={Date.parse(dashboard.serverTime)}
        />
      </View>
    ) : null;

  return (
    <ScreenList
      {...refreshProps}
      variant="plain"
      data={agents}
      keyExtractor={agent => agent.agentId}
      renderItem={renderAgent}
      contentContainerStyle={styles.filling}
      ListHeaderComponentStyle={!dashboard && styles.filling}
      ListHeaderComponent={
        <>
          {header}
          <View style={[styles.body, agents.length > 0 && styles.aboveRows]}>
            {children}
          </View>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  filling: {flexGrow: 1},
  body: {flexGrow: 1, gap: spacing.md, padding: spacing.gutter},
  aboveRows: {paddingBottom: 0},
  row: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.md},
});
