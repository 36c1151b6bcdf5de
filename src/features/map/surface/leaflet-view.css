.map-frame,
.map-frame .leaflet-container {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's panes below the app's own controls. */
  z-index: 0;
}

.map-frame .leaflet-container {
  background: var(--map-blank);
  font-family: Inter_600SemiBold, NotoSansDevanagari_600SemiBold, sans-serif-medium, sans-serif;
  outline-offset: -3px;
}

/* `createDarkTile` inverts hues. This rotates them back and raises the contrast. */
.map-frame.dark .leaflet-tile-pane {
  filter: hue-rotate(180deg) brightness(2.5) brightness(0.72);
}

.map-tile {
  overflow: hidden;
}

.map-tile > * {
  position: absolute;
}

.map-pin {
  position: absolute;
  transform: translate(-50%, -50%);
  border-radius: 999px;
}

.map-pin svg {
  display: block;
  pointer-events: none;
}

.map-pin text {
  fill: var(--map-text);
  dominant-baseline: central;
  text-anchor: middle;
}

.map-pin:active {
  opacity: 0.65;
}

.map-pin[role='img'],
.map-caption {
  pointer-events: none;
}

.map-caption {
  position: absolute;
  transform: translateX(-50%);
  padding: 2px 8px;
  border-radius: 999px;
  background: var(--map-text);
  color: var(--map-surface);
  font-size: 12px;
  line-height: 18px;
  white-space: nowrap;
}
