import {useCallback} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import type {Stop} from '@/entities/day-log/stop';
import {COMPACT_FONT_SCALE, TYPOGRAPHY} from '@/shared/theme/typography';
import {useNextStopScroll} from '../model/useNextStopScroll';
import {useDragWindowSize, useTouchTracking} from '../model/useStopDrag';
import {useStopRowActions} from '../model/useStopRowActions';
import {StopRow} from './StopRow';

const TOP_PADDING = 4;
const ROW_TEXT_HEIGHT =
  TYPOGRAPHY.rowTitle.lineHeight + TYPOGRAPHY.secondary.lineHeight;
/** The padding of a row and the gap to the next. */
const ROW_SPACING = 36;

function getStopKey(stop: Stop): string {
  return stop.customerId;
}

export function StopList({stops}: {stops: Stop[]}) {
  const {fontScale} = useWindowDimensions();
  // A known row height lets the list scroll to any stop without measuring rows.
  const rowHeight =
    Math.ceil(ROW_TEXT_HEIGHT * Math.min(fontScale, COMPACT_FONT_SCALE)) +
    ROW_SPACING;
  const rowActions = useStopRowActions();
  const {listRef, onContentSizeChange} = useNextStopScroll(rowHeight);
  const {panGesture, canStartDrag} = useTouchTracking();
  const {dragWindowProps, resetWindowSize} = useDragWindowSize(rowHeight);

  const renderStop = useCallback(
    ({item}: {item: Stop}) => (
      <StopRow
        stop={item}
        height={rowHeight}
        actions={rowActions}
        canStartDrag={canStartDrag}
      />
    ),
    [canStartDrag, rowActions, rowHeight],
  );

  return (
    <ReorderableList
      ref={listRef}
      data={stops}
      keyExtractor={getStopKey}
      renderItem={renderStop}
      // Without it, FlatList renders every mounted cell when one stop changes.
      strictMode
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: TOP_PADDING + index * rowHeight,
      })}
      onContentSizeChange={onContentSizeChange}
      // @ts-expect-error The list calls gesture-handler 2's builder methods,
      // but in version 3 the type name that it imports describes the hook API.
      panGesture={panGesture}
      {...dragWindowProps}
      onReorder={({from, to}) => {
        rowActions.moveStop(from, to);
        resetWindowSize();
      }}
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
