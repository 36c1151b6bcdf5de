import zoomOutIcon from '@iconify-icons/material-symbols/zoom-out-map';
import type { Ward } from '@modules/city/model';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { type ColorRole, RADIUS, SPACE } from '@/constants/theme';
import { useCity } from '@/hooks/use-city';
import { useTheme } from '@/hooks/use-theme';
import { useWording } from '@/hooks/use-wording';

import { drawWardsEvenly, drawWardsToScale } from '../core/ward-drawing';
import { isTappable, LABEL_HEIGHT, placeLabels, shapeAt, viewOf } from '../core/ward-view';
import { WardMapLabel } from './ward-map-label';

export interface WardFill {
  readonly color: string;
  readonly opacity?: number;
  /** For a fill too strong for the usual text colour. */
  readonly labelColor?: ColorRole;
}

interface WardMapProps {
  /** The map is one picture to a screen reader, so its choices must also stand in a list. */
  readonly label: string;
  readonly height?: number;
  /** Draws all wards about one size, where there are few enough for that to make them tappable. */
  readonly evenSizes?: boolean;
  readonly fillOf: (ward: Ward) => WardFill;
  readonly onPick: (ward: Ward) => void;
}

const MAX_EVEN_WARDS = 60;

/** The city's wards, to tap. A tap on one that is too small to aim at zooms in on it first. */
export function WardMap({
  label,
  height = 288,
  evenSizes,
  fillOf,
  onPick,
}: WardMapProps): ReactElement | null {
  const { t } = useTranslation('filter');
  const theme = useTheme();
  const wording = useWording();
  const { wards } = useCity();
  const [width, setWidth] = useState(0);
  const [zoomedWard, setZoomedWard] = useState<Ward | null>(null);
  if (wards.length === 0) return null;

  const even = evenSizes && wards.length <= MAX_EVEN_WARDS;
  const drawing = even ? drawWardsEvenly(wards) : drawWardsToScale(wards);
  const zoomedOn = drawing.shapes.find((shape) => shape.ward === zoomedWard);
  const view = viewOf(drawing, width, height, zoomedOn);
  const labels = placeLabels(drawing, view, ({ ward }) =>
    ward.number === null ? wording.name(ward) : wording.number(ward.number)
  );
  const needsZoom = !zoomedOn && drawing.shapes.some((shape) => !isTappable(view, shape));

  const onTap = ({ nativeEvent }: GestureResponderEvent): void => {
    const shape = shapeAt(drawing, view, [nativeEvent.locationX, nativeEvent.locationY]);
    if (!shape) return;
    if (isTappable(view, shape)) onPick(shape.ward);
    else setZoomedWard(shape.ward);
  };

  return (
    <View>
      <View
        accessible
        aria-label={label}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        onResponderRelease={onTap}
        onStartShouldSetResponder={() => true}
        role="img"
        style={[styles.map, { height }]}
      >
        {width > 0 && (
          <View aria-hidden style={styles.picture}>
            <Svg
              height={height}
              viewBox={`${view.left} ${view.top} ${width / view.scale} ${height / view.scale}`}
              width={width}
            >
              {drawing.shapes.map(({ ward, path }) => {
                const { color, opacity } = fillOf(ward);
                return (
                  <MemoizedPath
                    d={path}
                    fill={color}
                    fillOpacity={opacity}
                    fillRule="evenodd"
                    key={ward.id}
                    stroke={theme.outline}
                    strokeLinejoin="round"
                    strokeWidth={0.75 / view.scale}
                  />
                );
              })}
            </Svg>
            {labels.map(({ shape: { ward }, text, x, y }) => (
              <WardMapLabel
                color={fillOf(ward).labelColor}
                hasBackground={ward.number === null}
                key={ward.id}
                text={text}
                x={x}
                y={y}
              />
            ))}
            {(even || needsZoom) && (
              <Text
                allowFontScaling={false}
                color="muted"
                style={[styles.note, { backgroundColor: theme.surface }]}
                variant="small"
              >
                {t(even ? 'wards.evenSizes' : 'wards.tapToZoom')}
              </Text>
            )}
          </View>
        )}
      </View>
      {zoomedOn && (
        <IconButton
          icon={zoomOutIcon}
          label={t('wards.zoomOut')}
          onPress={() => setZoomedWard(null)}
          outlined
          style={styles.zoomOut}
        />
      )}
    </View>
  );
}

// A tap changes one ward, and the compiler does not skip the others in a mapped list.
const MemoizedPath = memo(Path);

const styles = StyleSheet.create({
  // It reaches into its group's padding, since every point of width makes the wards larger.
  map: {
    cursor: 'pointer',
    marginHorizontal: -SPACE.md,
    borderRadius: RADIUS.group,
    overflow: 'hidden',
    userSelect: 'none',
  },
  picture: { pointerEvents: 'none', position: 'absolute' },
  note: {
    borderRadius: RADIUS.round,
    bottom: SPACE.sm,
    fontSize: 12,
    left: 12,
    lineHeight: LABEL_HEIGHT,
    paddingHorizontal: SPACE.xs,
    position: 'absolute',
  },
  zoomOut: { position: 'absolute', right: 0, top: SPACE.sm },
});
