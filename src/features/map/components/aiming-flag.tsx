import flagIcon from '@iconify-icons/material-symbols/flag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import type { MapInsets } from '../core/camera';

interface AimingFlagProps {
  readonly insets: MapInsets;
}

const HEAD = 40;
const STEM = 18;

/** Stands still while the map moves under it, with its foot in the middle of the open map. */
export function AimingFlag({ insets }: AimingFlagProps): ReactElement {
  const ink = { backgroundColor: useTheme().text };
  return (
    <View style={[styles.frame, insets]}>
      <View style={[styles.head, ink]}>
        <Icon color="surface" glyph={flagIcon} />
      </View>
      <View style={[styles.stem, ink]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
  },
  head: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    height: HEAD,
    justifyContent: 'center',
    width: HEAD,
  },
  stem: { borderRadius: 2, height: STEM, marginBottom: HEAD + STEM, marginTop: -1, width: 3 },
});
