import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';

import { GlidingView } from './motion';
import { HANDLE_INSIDE, PANEL_STOPS, PanelHandle, type PanelStop } from './panel-handle';

/** How far the panel reaches into its parent, from the left and from the bottom. */
export interface PanelCover {
  readonly left: number;
  readonly bottom: number;
}

interface PanelProps {
  /** Spoken, not shown. */
  readonly label: string;
  /** How much of the parent's top stays clear, the status bar included. */
  readonly top: number;
  /** The most that it takes until it is pulled up. Shorter content makes a shorter panel. */
  readonly restHeight?: number;
  /** When this changes, the panel goes back to rest, so that new content is seen. */
  readonly contentKey?: string;
  /** Holds it at full height, as for results above a keyboard. */
  readonly filled?: boolean;
  /** The tab bar, not the panel, then keeps clear of the home bar. */
  readonly inTabs?: boolean;
  /** Pulling the panel above its rest reports no more: the map behind it should stay still. */
  readonly onCover: (cover: PanelCover) => void;
  /** Brings its own padding, and its own scroll view for whatever can overflow. */
  readonly children: ReactNode;
}

const LOW_HEIGHT = 54;
const MOST_OF_WINDOW_AT_REST = 0.46;
const SETTLE_MS = 60;

/** The rounded panel over a map: at the bottom with three heights, or at the side of a wide screen. */
export function Panel({
  label,
  top,
  restHeight = 320,
  contentKey,
  filled,
  inTabs,
  onCover,
  children,
}: PanelProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { wide, height: windowHeight, textScale } = useLayout();
  const margin = wide ? SPACE.md : SPACE.sm;
  const bottom = margin + (inTabs ? 0 : insets.bottom);
  const left = margin + insets.left;

  const [room, setRoom] = useState(windowHeight - top - bottom);
  const [chosen, setChosen] = useState({ stop: 'rest' as PanelStop, contentKey });
  if (chosen.contentKey !== contentKey) setChosen({ stop: 'rest', contentKey });
  const heights: Record<PanelStop, number> = {
    low: LOW_HEIGHT * textScale,
    rest: Math.min(restHeight * textScale, windowHeight * MOST_OF_WINDOW_AT_REST, room),
    full: room,
  };
  const fixed = wide || filled;
  const target = heights[fixed ? 'full' : chosen.stop];

  const [dragHeight, setDragHeight] = useState<number | null>(null);
  const shownHeight = useRef(0);
  const heightAtGrab = useRef(0);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [settledHeight, setSettledHeight] = useState(heights.rest);
  useEffect(() => () => clearTimeout(settling.current), []);

  // A hidden tab measures as nothing, which is not a height to keep.
  const measureRoom = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) setRoom(layout.height);
  };
  const measurePanel = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height === 0 || fixed) return;
    shownHeight.current = layout.height;
    clearTimeout(settling.current);
    settling.current = setTimeout(() => setSettledHeight(layout.height), SETTLE_MS);
  };

  const coverLeft = wide ? left + SIZE.sidePanel : 0;
  const coverBottom = wide ? 0 : Math.round(bottom + Math.min(settledHeight, heights.rest));
  const report = useEffectEvent(onCover);
  useEffect(() => report({ left: coverLeft, bottom: coverBottom }), [coverLeft, coverBottom]);

  const moveTo = (stop: PanelStop): void => {
    setChosen({ stop, contentKey });
    setDragHeight(null);
  };
  const drop = (rise: number): void => {
    const gap = (stop: PanelStop): number => Math.abs(heights[stop] - heightAtGrab.current - rise);
    // A short pull is enough: only the stops in its direction are candidates.
    const ahead = PANEL_STOPS.filter((stop) => (heights[stop] - target) * rise > 0);
    moveTo(ahead.sort((a, b) => gap(a) - gap(b))[0] ?? chosen.stop);
  };

  return (
    <View
      aria-label={label}
      onLayout={measureRoom}
      role="region"
      style={[
        styles.frame,
        { bottom, left, top },
        wide ? styles.side : { right: margin + insets.right },
      ]}
    >
      {!fixed && (
        <PanelHandle
          canGrow={settledHeight >= heights.rest - 1}
          onDrag={(rise) =>
            setDragHeight(Math.min(room, Math.max(heights.low, heightAtGrab.current + rise)))
          }
          onDrop={drop}
          onGrab={() => (heightAtGrab.current = shownHeight.current)}
          onStop={moveTo}
          stop={chosen.stop}
        />
      )}
      <GlidingView
        held={dragHeight !== null}
        maxHeight={dragHeight ?? target}
        onLayout={measurePanel}
        style={[
          styles.panel,
          filled && !wide && styles.filled,
          { backgroundColor: theme.surface, borderColor: theme.border },
        ]}
      >
        {children}
      </GlidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', pointerEvents: 'box-none', position: 'absolute' },
  side: { justifyContent: 'flex-start', width: SIZE.sidePanel },
  panel: {
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    flexShrink: 1,
    overflow: 'hidden',
    paddingTop: HANDLE_INSIDE,
  },
  filled: { flexGrow: 1 },
});
