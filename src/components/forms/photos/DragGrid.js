// Loaded only when there is something to drag. It imports nothing of ours, as Metro would move any
// module that it shared with the other pages into the first screen's script.
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Sortable from 'react-native-sortables';

/** Long enough that a slow tap on a tile's button is still a tap. */
const HOLD_MS = 350;

/** @param {import('./PhotoGrid').GridProps & {columns: number, gap: number}} props */
export default function DragGrid({ items, renderItem, onMove, columns, gap }) {
  const [isDragging, setIsDragging] = useState(false);
  return (
    // With no style, it would take `flex: 1`.
    <GestureHandlerRootView style={{}}>
      <Sortable.Grid
        data={items}
        columns={columns}
        rowGap={gap}
        columnGap={gap}
        dragActivationDelay={HOLD_MS}
        itemEntering={null}
        itemExiting={null}
        renderItem={({ item, index }) => renderItem(item, index, isDragging)}
        onDragStart={() => setIsDragging(true)}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) onMove(key, toIndex);
          // After the click that a browser makes of the release.
          setTimeout(() => setIsDragging(false));
        }}
      />
    </GestureHandlerRootView>
  );
}
