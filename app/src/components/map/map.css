.village-map.leaflet-container {
  height: 100%;
  background: none;
  /* Keeps Leaflet's z-indexes from lifting its panes above the controls. */
  isolation: isolate;
}

/* The frame clips an outline and the tiles cover one, so the focus ring is drawn above them. */
.village-map:focus-visible::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
  border: 3px solid;
  border-radius: 15px;
  pointer-events: none;
}

/* Overlapping the tiles by a pixel hides the seams that rounding leaves at fractional zoom levels. */
.village-map.leaflet-container img.leaflet-tile {
  min-width: 257px;
  min-height: 257px;
  mix-blend-mode: normal;
}

.village-map-marker {
  width: max-content;
  border-radius: 10px;
  translate: -50% -100%;
}

@media (prefers-color-scheme: dark) {
  .village-map .leaflet-tile-pane {
    filter: invert(1) hue-rotate(180deg) brightness(1.3) contrast(0.8) saturate(0.7);
  }
}
