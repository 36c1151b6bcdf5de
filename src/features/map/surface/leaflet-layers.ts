import type { Position } from 'geojson';
import * as L from 'leaflet';

import { THEMES } from '@/constants/theme';
import { formatNumber } from '@/i18n/digits';

import {
  CAPTION_DROP,
  CAPTION_LAYER,
  COUNT_FONT_SIZE,
  isPressable,
  pinArt,
  pinLayer,
  svgOf,
} from '../core/pin-art';
import type { MapCaption, MapPin, MapScene } from '../core/scene';
import { DASH_PATTERN, haloPaint, lineWidth, type Shape, shapesOf } from '../core/shapes';

/** Leaflet adds a marker's distance from the top to its z-index, so layers must be far apart. */
const LAYER_GAP = 10_000;

export function latLngOf([lon, lat]: Position): L.LatLngTuple {
  return [lat, lon];
}

function markerAt(point: Position, content: HTMLElement, layer: number): L.Marker {
  return L.marker(latLngOf(point), {
    icon: L.divIcon({ html: content, className: '', iconSize: [0, 0] }),
    // A hundred tab stops would help nobody: the panel lists the same places.
    keyboard: false,
    zIndexOffset: layer * LAYER_GAP,
  });
}

function pinMarker(pin: MapPin, scene: MapScene, onPress: (id: string) => void): L.Marker {
  const { look } = pin;
  const count = look.type === 'cluster' ? formatNumber(look.count, scene.language) : '';
  const { parts, countOffset } = pinArt(look, THEMES[scene.scheme], count.length);
  const drawing = parts.map(
    (part) => `<g transform="translate(${part.offset})">${part.markup}</g>`
  );
  if (count)
    drawing.push(`<text x="${countOffset}" font-size="${COUNT_FONT_SIZE}">${count}</text>`);

  const element = L.DomUtil.create('div', 'map-pin');
  element.setAttribute('role', isPressable(look) ? 'button' : 'img');
  element.setAttribute('aria-label', pin.label);
  element.innerHTML = svgOf(parts[0], drawing.join(''));
  return markerAt(pin.point, element, pinLayer(look)).on('click', () => onPress(pin.id));
}

function captionMarker(caption: MapCaption): L.Marker {
  const element = L.DomUtil.create('div', 'map-caption');
  element.textContent = caption.text;
  element.style.top = `${CAPTION_DROP}px`;
  return markerAt(caption.point, element, CAPTION_LAYER);
}

function painted({ fill, stroke, strokeWidth }: Omit<Shape, 'id' | 'rings'>): L.PathOptions {
  return {
    color: stroke,
    fillColor: fill,
    fillOpacity: 1,
    interactive: false,
    weight: strokeWidth,
  };
}

function named(path: L.Path, label: string): L.Path {
  return path.on('add', () => {
    path.getElement()?.setAttribute('role', 'img');
    path.getElement()?.setAttribute('aria-label', label);
  });
}

/** How to make each layer of a scene, under a key that changes whenever its looks do. */
export function layersOf(
  scene: MapScene,
  onPinPress: (id: string) => void
): Map<string, () => L.Layer> {
  const { scheme, halo } = scene;
  const layers = new Map<string, () => L.Layer>();
  const add = (data: unknown, make: () => L.Layer): void =>
    void layers.set(scheme + JSON.stringify(data), make);

  for (const shape of shapesOf(scene))
    add(shape.id, () =>
      L.polygon(
        shape.rings.map((ring) => ring.map(latLngOf)),
        painted(shape)
      )
    );
  if (halo) {
    const options = { ...painted(haloPaint(scheme)), radius: halo.radiusM };
    add(halo, () => named(L.circle(latLngOf(halo.point), options), halo.label));
  }
  for (const line of scene.lines) {
    const options: L.PolylineOptions = {
      color: THEMES[scheme].action,
      interactive: false,
      weight: lineWidth(line),
      ...(line.dashed && { dashArray: DASH_PATTERN, lineCap: 'butt' }),
    };
    add(line, () => named(L.polyline(line.points.map(latLngOf), options), line.label));
  }
  for (const pin of scene.pins) add(pin, () => pinMarker(pin, scene, onPinPress));
  for (const caption of scene.captions) add(caption, () => captionMarker(caption));
  return layers;
}
