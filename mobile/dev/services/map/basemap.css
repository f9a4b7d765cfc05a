div.basemap {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.basemap canvas {
  outline: none;
}

.basemap[data-interactive='false'],
.basemap[data-interactive='false'] * {
  pointer-events: none;
}
