import type { Language } from '@modules/city/model';
import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { Text } from '@/components/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useServices } from '@/services/services-context';

import { markerImagesOf } from '../core/marker-images';
import { CAPTION_DROP, CAPTION_HEIGHT, CAPTION_LAYER, pinLayer } from '../core/pin-art';
import type { MapCaption, MapPin } from '../core/scene';
import { coordinateOf } from './native-region';

/** More than any pin has parts. */
const LAYER_GAP = 10;
/** On iOS, react-native-maps loads the `image` prop through `RCTBridge`, which is nil in bridgeless mode. */
const IMAGE_AS_CHILD = Platform.OS === 'ios';

interface NativePinProps {
  readonly pin: MapPin;
  readonly language: Language;
  readonly onPress: () => void;
}

/** Android clips or drops view markers, so it uses `image`. Android reads `anchor`, iOS `centerOffset`. */
export function NativePin({ pin, language, onPress }: NativePinProps): ReactElement[] {
  const { markerImage } = useServices();
  const images = markerImagesOf(pin.look, useTheme(), language);
  return images.map(({ name, offset, width, height }, level) => (
    <Marker
      accessibilityLabel={level === 0 ? pin.label : undefined}
      anchor={{ x: 0.5 - offset / width, y: 0.5 }}
      centerOffset={{ x: offset, y: 0 }}
      coordinate={coordinateOf(pin.point)}
      image={IMAGE_AS_CHILD ? undefined : markerImage(name)}
      // A marker on iOS never shrinks to fit a new image, so each image gets a new marker.
      key={`${name} ${offset}`}
      onPress={onPress}
      stopPropagation
      tracksViewChanges={false}
      zIndex={pinLayer(pin.look) * LAYER_GAP + level}
    >
      {IMAGE_AS_CHILD && (
        <Image
          alt={level === 0 ? pin.label : undefined}
          source={markerImage(name)}
          style={{ height, width }}
        />
      )}
    </Marker>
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
