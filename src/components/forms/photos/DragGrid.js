// Loaded only when there is something to drag. It imports nothing of ours, as Metro would move any
// module that it shared with the other pages into the first screen's script.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

/** @param {import('./PhotoGrid').GridProps & {columns: number, gap: number}} props */
export default function DragGrid({ items, renderItem, onMove, columns, gap }) {
  const [isDragging, setIsDragging] = useState(false);
  return (
    <GestureHandlerRootView style={styles.root}>
      <Sortable.Grid
        data={items}
        columns={columns}
        rowGap={gap}
        columnGap={gap}
        itemEntering={null}
        itemExiting={null}
        // A drag that began on a tile's button must not end by pressing it.
        renderItem={({ item, index }) => (
          <View style={isDragging && styles.inert}>{renderItem(item, index)}</View>
        )}
        onDragStart={() => setIsDragging(true)}
        onDragEnd={({ key, toIndex }) => {
          setIsDragging(false);
          onMove(key, toIndex);
        }}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: {}, inert: { pointerEvents: 'none' } });
