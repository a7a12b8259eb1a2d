import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** From the top of the sky to the nearest ridge. */
const SCENE_COLORS = {
  dusk: ['#3B3F8F', '#F6A98F', '#9A6B9E', '#5B4580', '#221D45'],
  lake: ['#4C9BD6', '#DDF0F8', '#86B5C9', '#3F8291', '#16504F'],
};
const BAR_HEIGHTS = [10, 17, 28, 38, 44, 36, 24, 15];
const LINE_WIDTHS = [80, 76, 80, 52, 80, 70];

interface PageArtProps {
  kind: keyof typeof SCENE_COLORS | 'chart' | 'table';
  /** Places the page, which is 100 by 140 around the origin. */
  transform: string;
}

function SceneArt({ colors }: { colors: string[] }): ReactElement {
  const skyId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[0]} />
          <Stop offset={0.6} stopColor={colors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={72} fill={`url(#${skyId})`} />
      <Circle cx={68} cy={24} r={10} fill="white" opacity={0.25} />
      <Circle cx={68} cy={24} r={5} fill="#FFF8E7" />
      <Path d="M0 40l12-7 9 4 13-11 14 12 9-3 14 9 13-8 16 6v30H0z" fill={colors[2]} />
      <Path d="M0 54l16-9 15 7 14-5 18 9 17-9 20 6v19H0z" fill={colors[3]} />
      <Path d="M0 63l20-5 24 7 20-3 16 4 20-6v12H0z" fill={colors[4]} />
    </>
  );
}

function ChartArt(): ReactElement[] {
  return BAR_HEIGHTS.map((height, index) => (
    <Rect
      key={index}
      x={11 + index * 10}
      y={66 - height}
      width={7}
      height={height}
      rx={1.5}
      fill={height > 30 ? '#E08A4B' : '#25646B'}
    />
  ));
}

function TableArt(): ReactElement[] {
  return [16, 29, 42, 55].map((y, index) => (
    <Rect key={y} x={10} y={y} width={80} height={10} rx={2} fill={index === 0 ? '#25646B' : '#EEF2F7'} />
  ));
}

/** An illustration of a page, for use inside an Svg. */
export function PageArt({ kind, transform }: PageArtProps): ReactElement {
  const clipId = useId();
  return (
    <G transform={`${transform} translate(-50 -70)`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={100} height={140} rx={6} />
        </ClipPath>
      </Defs>
      <Rect x={-1} y={1} width={102} height={142} rx={7} fill="#0F172A" opacity={0.08} />
      <Rect width={100} height={140} rx={6} fill="white" stroke="#E2E8F0" />
      <G clipPath={`url(#${clipId})`}>
        {kind === 'chart' ? <ChartArt /> : kind === 'table' ? <TableArt /> : <SceneArt colors={SCENE_COLORS[kind]} />}
      </G>
      <Rect x={10} y={80} width={42} height={6} rx={3} fill="#334155" />
      {LINE_WIDTHS.map((width, index) => (
        <Rect key={index} x={10} y={93 + index * 6.5} width={width} height={2.5} rx={1.25} fill="#CBD5E1" />
      ))}
    </G>
  );
}
