import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { MOTION, SPACING } from '@/constants/theme';
import type { Point, Size } from '@/domain/geometry';
import { useHasLayout } from '@/hooks/useHasLayout';
import { useElementSize } from '@/hooks/useElementSize';
import { useScrollRestoration } from '@/hooks/useScrollRestoration';
import type { Drag, DragController } from './DragController';
import { getMovedIndex, getSlotPosition, type Move, type SlotLayout } from './slots';
import { useDragGesture } from './useDragGesture';
import { useTouchScrollLock } from './useTouchScrollLock';

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  grid: { columnCount: number; cellSize: Size; sidePadding: number };
  controller: DragController;
  /** The height of the bars that float over the end of the list. */
  bottomClearance: number;
  /** The width of a drag handle at the right end of each row. */
  handleWidth?: number;
  footer?: ReactElement;
  /** True while another screen is above the list's. */
  isCovered?: boolean;
  /** During a drag, `slotIndex` is the index that a drop would give the item. */
  renderItem: (item: Item, index: number, slotIndex: number) => ReactNode;
  renderLiftedItem: (item: Item, move: Move) => ReactNode;
  renderDropSlot: (item: Item, slotIndex: number) => ReactNode;
  onMove: (move: Move) => void;
}

interface ShiftingCellProps {
  index: number;
  drag: Drag | null;
  layout: SlotLayout;
  children: ReactNode;
}

/** Slides aside for the dragged item. The data keeps its order until the drop, so no cell is recycled by a move. */
function ShiftingCell({ index, drag, layout, children }: ShiftingCellProps): ReactElement {
  const isAnimated = !useReducedMotion() && drag !== null;
  const position = getSlotPosition(layout, index);
  const shiftedPosition = drag ? getSlotPosition(layout, getMovedIndex(index, drag)) : position;
  return (
    <Animated.View
      style={{
        opacity: index === drag?.fromIndex ? 0 : 1,
        transform: [{ translateX: shiftedPosition.x - position.x }, { translateY: shiftedPosition.y - position.y }],
        transitionProperty: isAnimated ? 'transform' : 'none',
        transitionDuration: MOTION.fadeMs,
      }}
    >
      {children}
    </Animated.View>
  );
}

function LiftedCell(props: { pointer: SharedValue<Point>; grabOffset: Point; children: ReactNode }): ReactElement {
  const { pointer, grabOffset, children } = props;
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pointer.get().x }, { translateY: pointer.get().y }],
  }));
  return (
    <Animated.View
      aria-hidden
      testID="reorder.lifted"
      style={[styles.lifted, { left: -grabOffset.x, top: -grabOffset.y }, pointerStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A virtualized list or grid whose items are moved by a long press and drag, by a handle, or with a mouse. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>): ReactElement {
  const { items, controller, bottomClearance, handleWidth, renderItem, renderDropSlot, onMove } = props;
  const { columnCount, cellSize, sidePadding } = props.grid;
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollRestoration = useScrollRestoration(listRef, (offset) => controller.recordScrollOffset(offset));
  const containerRef = useTouchScrollLock(controller);
  const hasLayout = useHasLayout(containerRef, props.isCovered ?? false);
  const [viewport, handleLayout] = useElementSize();
  const drag = useStore(controller.store, (state) => state.drag);
  const layout = { slotCount: items.length, columnCount, cellSize, origin: { x: sidePadding, y: SPACING.md } };

  // A keyboard shortcut can change the items during a drag, after which its indexes name other items.
  useEffect(() => () => void controller.endDrag(), [controller, items]);

  const { gesture, pointer } = useDragGesture({
    handle: handleWidth ? { inset: sidePadding, width: handleWidth } : undefined,
    onDragStart: (point) => {
      const visibleHeight = (viewport?.height ?? 0) - bottomClearance;
      const scrollToOffset = (offset: number): void => listRef.current?.scrollToOffset({ offset, animated: false });
      const hasStarted = controller.startDrag(point, { layout, visibleHeight, scrollToOffset });
      if (hasStarted) void impactAsync(ImpactFeedbackStyle.Medium);
    },
    onDragMove: (point) => controller.movePointer(point),
    onDragEnd: (isDropped) => {
      const move = controller.endDrag();
      if (!isDropped || !move || move.fromIndex === move.targetIndex) return;
      void impactAsync(ImpactFeedbackStyle.Light);
      onMove(move);
    },
  });

  const draggedItem = drag ? items.at(drag.fromIndex) : undefined;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={containerRef} collapsable={false} onLayout={handleLayout} style={styles.container}>
        {hasLayout && (
          <FlashList
            ref={listRef}
            data={items}
            keyExtractor={props.getKey}
            numColumns={columnCount}
            // A move renders every mounted cell, so only about one row is mounted beyond each edge.
            drawDistance={cellSize.height}
            scrollEnabled={!drag}
            // Anchoring the first visible item would scroll the list after that item when it moves.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingTop: SPACING.md,
              paddingHorizontal: sidePadding,
              paddingBottom: bottomClearance,
            }}
            ListFooterComponent={props.footer}
            {...scrollRestoration}
            renderItem={({ item, index }) => (
              <View style={{ height: cellSize.height }}>
                {draggedItem && index === drag?.targetIndex && (
                  <View style={StyleSheet.absoluteFill}>{renderDropSlot(draggedItem, index)}</View>
                )}
                <ShiftingCell index={index} drag={drag} layout={layout}>
                  {renderItem(item, index, drag ? getMovedIndex(index, drag) : index)}
                </ShiftingCell>
              </View>
            )}
          />
        )}
        {drag && draggedItem && (
          <LiftedCell pointer={pointer} grabOffset={drag.grabOffset}>
            {props.renderLiftedItem(draggedItem, drag)}
          </LiftedCell>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  lifted: { position: 'absolute', pointerEvents: 'none' },
});
