/** A gust drawn as two lines of a transit map that leave from a stop. Strokes with round caps. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  strokeWidth: 9,
  paths: ['M22 82H62A32 32 0 1 0 32 39', 'M6 64H62A14 14 0 1 0 50 43', 'M6 46H16', 'M6 82h0.1'],
};
