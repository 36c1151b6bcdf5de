import type { ReactElement } from 'react';

import type { SurfaceProps } from '../core/scene';
import LeafletSurface from './leaflet-surface';

export function MapSurface(props: SurfaceProps): ReactElement {
  return <LeafletSurface {...props} />;
}
