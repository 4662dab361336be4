import { CITY_CENTER, offsetBy } from '../../test/builders/geo';
import { CITY_CAMERA, fitCamera, getBounds, getZoomForSpan, projectCoordinates } from './mapCamera';

const SIZE = { width: 360, height: 200 };

test('a fitted camera puts the outermost points at the padding', () => {
  const points = [offsetBy(CITY_CENTER, { north: 900 }), offsetBy(CITY_CENTER, { north: -300, east: 100 })];
  const { zoom } = fitCamera(points, SIZE, 20);
  const [top, bottom] = points.map((point) => projectCoordinates(point, zoom).y);
  expect(bottom - top).toBeCloseTo(160);
});

test('a single point is shown at street level', () => {
  expect(fitCamera([CITY_CENTER], SIZE, 20)).toEqual({ ...CITY_CENTER, zoom: 16.5 });
});

test('no points give the city', () => {
  expect(fitCamera([], SIZE, 20)).toEqual(CITY_CAMERA);
});

test('the zoom is recovered from the span of its bounds', () => {
  const { west, east } = getBounds({ ...CITY_CENTER, zoom: 14.3 }, SIZE);
  expect(getZoomForSpan(east - west, SIZE.width)).toBeCloseTo(14.3);
});
