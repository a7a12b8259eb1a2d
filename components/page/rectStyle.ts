import type { ViewStyle } from 'react-native';
import { rotateSize, type Rect, type Rotation } from '@/domain/geometry';

/** Puts a view at `rect` on its parent, a page. `scale` is layout units per point. */
export function getRectStyle({ x, y, width, height }: Rect, scale: number): ViewStyle {
  return { position: 'absolute', left: x * scale, top: y * scale, width: width * scale, height: height * scale };
}

/** Lays a view out upright, then turns it by `rotation` so that it covers `rect`. */
export function getRotatedRectStyle(rect: Rect, rotation: Rotation, scale: number): ViewStyle {
  const { width, height } = rotateSize(rect, rotation);
  const uprightRect = { x: rect.x + (rect.width - width) / 2, y: rect.y + (rect.height - height) / 2, width, height };
  return { ...getRectStyle(uprightRect, scale), transform: [{ rotate: `${rotation}deg` }] };
}
