import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import type {Stop} from '@/entities/day-log/stop';
import {useStopList} from '../model/useStopList';
import {StopRow} from './StopRow';

const TOP_PADDING = 8;

function getStopKey(stop: Stop): string {
  return stop.customerId;
}

export function StopList({stops}: {stops: Stop[]}) {
  const {listRef, rowHeight, initialIndex, rowActions} = useStopList();

  const renderStop = useCallback(
    ({item}: {item: Stop}) => (
      <StopRow stop={item} height={rowHeight} actions={rowActions} />
    ),
    [rowActions, rowHeight],
  );

  return (
    <ReorderableList
      ref={listRef}
      data={stops}
      keyExtractor={getStopKey}
      renderItem={renderStop}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: TOP_PADDING + index * rowHeight,
      })}
      initialScrollIndex={initialIndex}
      windowSize={5}
      onReorder={({from, to}) => rowActions.moveStop(from, to)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the snackbar.
  content: {
    paddingHorizontal: 12,
    paddingTop: TOP_PADDING,
    paddingBottom: 72,
  },
});
