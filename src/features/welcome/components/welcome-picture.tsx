import { CATEGORIES } from '@modules/city/categories';
import { glyphPath } from '@modules/city/glyph';
import { kindOf } from '@modules/city/kind-of';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface WelcomePictureProps {
  readonly height: number;
}

const PARKS = 'M-200 20H30Q52 44 30 70T-200 90ZM238 150q40-22 78-4t224 0v90H226q-10-60 12-86z';
const RIVER = 'M150-40C128 30 196 70 176 122S150 190 190 250';
const LANES =
  'M62-40 46 250M-200 184 136 170 130 250M108-40l4 96-170 30M214-40l6 92 320-34M306 30l-8 76 40 140M200 176l40-64';
const ROADS = 'M-200 150Q0 160 82 138T232 110 540 120M232 110l26-150M82 138 112 56';
const ROUTE = 'M82 138Q164 116 232 110l9-52';
const MARKERS = [
  { kind: 'pharmacy', x: 112, y: 56, radius: 15 },
  { kind: 'police', x: 290, y: 140, radius: 15 },
  { kind: 'hospital', x: 242, y: 56, radius: 21 },
];

/** A sketch of what the app does: the way from where you are to a hospital. */
export function WelcomePicture({ height }: WelcomePictureProps): ReactElement {
  const theme = useTheme();
  const road = theme.scheme === 'dark' ? theme.ground : theme.surface;
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: theme.sunken, borderColor: theme.border }]}
    >
      <Svg height={height} viewBox="0 10 340 180" width="100%">
        <Path d={PARKS} fill={theme.success} opacity={0.16} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIVER} opacity={0.2} stroke={theme.action} strokeWidth={14} />
          <Path d={LANES} stroke={road} strokeWidth={5} />
          <Path d={ROADS} stroke={road} strokeWidth={12} />
          <Path d={ROUTE} stroke={theme.action} strokeWidth={6} />
        </G>
        <Circle cx={82} cy={138} fill={theme.action} opacity={0.2} r={22} />
        <Circle cx={82} cy={138} fill={theme.action} r={9} stroke={theme.onColor} strokeWidth={3} />
        {MARKERS.map(({ kind, x, y, radius }) => (
          <G key={kind} transform={`translate(${x} ${y}) scale(${radius / 20})`}>
            <Circle
              fill={CATEGORIES[kindOf(kind).category].color}
              r={20}
              stroke={theme.onColor}
              strokeWidth={3}
            />
            <Path
              d={glyphPath(kindOf(kind).icon)}
              fill={theme.onColor}
              transform="translate(-12 -12)"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.panel, borderWidth: 1, overflow: 'hidden' },
});
