import type { BBox, Language, LonLat } from '@modules/city/model';
import type { MultiPolygon, Position } from 'geojson';

// What a map surface is told to draw. It is all plain data, since on Android with no Google key it
// crosses into a web view as JSON.

export type PinLook =
  /** A `crowded` place is drawn smaller, since its marker would overlap another. */
  | { readonly type: 'place' | 'crowded' | 'selected'; readonly kind: string }
  | { readonly type: 'cluster'; readonly kinds: readonly string[]; readonly count: number }
  | { readonly type: 'position' | 'start' };

export interface MapPin {
  readonly id: string;
  readonly point: LonLat;
  readonly look: PinLook;
  /** Spoken, not shown. */
  readonly label: string;
}

/** Words on the map, in a small plate that hangs below its point. */
export interface MapCaption {
  readonly id: string;
  readonly point: LonLat;
  readonly text: string;
}

export interface MapLine {
  readonly id: string;
  readonly points: readonly Position[];
  readonly dashed: boolean;
  /** Spoken, not shown. */
  readonly label: string;
}

export interface MapArea {
  readonly id: string;
  readonly polygon: MultiPolygon;
}

/** How far off an unreliable position may be. */
export interface MapHalo {
  readonly point: LonLat;
  readonly radiusM: number;
  readonly label: string;
}

/** Zooms are those of 256-point tiles: the world is 256 × 2^zoom points wide. */
export interface Camera {
  readonly center: LonLat;
  readonly zoom: number;
}

export interface CameraMove extends Camera {
  /** A surface moves once for each new number. */
  readonly serial: number;
  readonly animated: boolean;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface MapView extends Camera, Size {}

export interface MapScene {
  readonly label: string;
  /** The dark scheme dims the tiles. */
  readonly scheme: 'light' | 'dark';
  readonly language: Language;
  readonly camera: CameraMove;
  /** Outlined, with everything outside it veiled. */
  readonly boundary: MapArea;
  /** Where there are tiles. */
  readonly bbox: BBox;
  readonly areas: readonly MapArea[];
  readonly lines: readonly MapLine[];
  readonly halo: MapHalo | null;
  readonly pins: readonly MapPin[];
  readonly captions: readonly MapCaption[];
}

export interface SurfaceEvents {
  /** The map has come to rest. */
  readonly onCameraChange: (camera: Camera) => void;
  readonly onPinPress: (id: string) => void;
  readonly onGroundPress: (point: LonLat) => void;
}

export interface SurfaceProps extends SurfaceEvents {
  readonly scene: MapScene;
  /** What the map shows, or is on its way to show. */
  readonly view: MapView;
}
