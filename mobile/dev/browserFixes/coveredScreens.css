/* A covered screen keeps its layout, as on a phone. Its lists would otherwise measure as empty. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
