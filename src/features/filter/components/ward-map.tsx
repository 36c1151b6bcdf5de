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
import {
  isTappable,
  LABEL_HEIGHT,
  placeLabels,
  shapeAt,
  viewOf,
  type WardLabel,
} from '../core/ward-view';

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
const LABEL_WIDTH = 200;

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
                  <SteadyPath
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
            {labels.map(({ shape: { ward }, ...place }) => (
              <SteadyLabel color={fillOf(ward).labelColor} key={ward.id} {...place} />
            ))}
            {(even || needsZoom) && (
              <Text allowFontScaling={false} color="muted" style={styles.note} variant="small">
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

interface LabelProps extends Omit<WardLabel, 'shape'> {
  readonly color?: ColorRole;
}

function Label({ text, x, y, color }: LabelProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      color={color}
      style={[styles.label, { left: x - LABEL_WIDTH / 2, top: y - LABEL_HEIGHT / 2 }]}
      variant="tiny"
    >
      {text}
    </Text>
  );
}

// A tap changes one ward, and the compiler does not skip the others in a mapped list.
const SteadyPath = memo(Path);
const SteadyLabel = memo(Label);

// Text in the picture keeps its size, as the wards that hold it do.
const FIXED_TEXT = { fontSize: 12, lineHeight: LABEL_HEIGHT, position: 'absolute' } as const;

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
  label: { ...FIXED_TEXT, textAlign: 'center', width: LABEL_WIDTH },
  note: { ...FIXED_TEXT, bottom: SPACE.sm, left: SPACE.md },
  zoomOut: { position: 'absolute', right: 0, top: SPACE.sm },
});
