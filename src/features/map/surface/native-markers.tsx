import type { Language } from '@modules/city/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';

import { markerImagesOf } from '../core/marker-images';
import { CAPTION_DROP, CAPTION_LAYER, pinLayer } from '../core/pin-art';
import type { MapCaption, MapPin } from '../core/scene';
import { coordinateOf } from './native-region';

/** More than any pin has parts. */
const LAYER_GAP = 10;
const CAPTION_HEIGHT = 22;

interface NativePinProps {
  readonly pin: MapPin;
  readonly language: Language;
  readonly onPress: () => void;
}

/** Images, since markers made of views vanish or clip. Android takes `anchor`, iOS `centerOffset`. */
export function NativePin({ pin, language, onPress }: NativePinProps): ReactElement[] {
  const { markerImage } = useServices();
  return markerImagesOf(pin.look, useTheme(), language).map(({ name, offset, width }, level) => (
    <Marker
      accessibilityLabel={level === 0 ? pin.label : undefined}
      anchor={{ x: 0.5 - offset / width, y: 0.5 }}
      centerOffset={{ x: offset, y: 0 }}
      coordinate={coordinateOf(pin.point)}
      image={markerImage(name)}
      // iOS would crop a new image to the size of the old one, so each image gets a new marker.
      key={`${name} ${offset}`}
      onPress={onPress}
      stopPropagation
      tracksViewChanges={false}
      zIndex={pinLayer(pin.look) * LAYER_GAP + level}
    />
  ));
}

interface NativeCaptionProps {
  readonly caption: MapCaption;
}

/** A view, since no image can be made beforehand of a ward's name. */
export function NativeCaption({ caption }: NativeCaptionProps): ReactElement {
  const theme = useTheme();
  return (
    <Marker
      anchor={{ x: 0.5, y: 0 }}
      centerOffset={{ x: 0, y: (CAPTION_DROP + CAPTION_HEIGHT) / 2 }}
      coordinate={coordinateOf(caption.point)}
      zIndex={CAPTION_LAYER * LAYER_GAP}
    >
      <View collapsable={false} style={styles.drop}>
        <View style={[styles.plate, { backgroundColor: theme.text }]}>
          <Text allowFontScaling={false} color="surface" variant="tiny">
            {caption.text}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  drop: { paddingTop: CAPTION_DROP },
  plate: {
    borderRadius: RADIUS.round,
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
});
