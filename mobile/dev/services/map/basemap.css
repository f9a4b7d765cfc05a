div.basemap {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.basemap canvas {
  outline: none;
}

/* `!important` overrides the rule that a `box-none` parent sets on its children. */
.basemap[data-interactive='false'],
.basemap[data-interactive='false'] * {
  pointer-events: none !important;
}
