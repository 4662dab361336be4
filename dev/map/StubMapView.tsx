export function StubMapView(): null {
  return null;
}
