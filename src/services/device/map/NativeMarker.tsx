import { memo, useEffect, useState, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import type { MapMarker, MapViewProps, MarkerAppearance } from '../../mapTypes';

/** Long enough for Android to lay the symbol out and copy it into the marker's bitmap. */
export const REDRAW_DURATION_MS = 500;

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export interface NativeMarkerProps extends MapMarker {
  MarkerSymbol: MapViewProps['MarkerSymbol'];
  onPress: (marker: MapMarker) => void;
}

function getZIndex({ shape, isSelected }: MarkerAppearance): number {
  if (isSelected) return 2;
  return shape === 'rider' ? 0 : 1;
}

/** A tracked marker is redrawn on every frame and an untracked one never, so it tracks only after a change. */
export const NativeMarker = memo(function NativeMarker(props: NativeMarkerProps): ReactElement {
  const { MarkerSymbol, onPress, ...marker } = props;
  const { id, lat, lon, label, shape, color, text, isSelected } = marker;
  const appearance = { shape, color, text, isSelected };
  const appearanceKey = JSON.stringify(appearance);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  // The bitmap is in flux from here on, even if the appearance reverts before the timeout.
  if (drawnKey !== null && drawnKey !== appearanceKey) setDrawnKey(null);

  useEffect(() => {
    const timeout = setTimeout(() => setDrawnKey(appearanceKey), REDRAW_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [appearanceKey]);

  return (
    <Marker
      identifier={id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      zIndex={getZIndex(appearance)}
      tracksViewChanges={drawnKey !== appearanceKey}
      accessible
      accessibilityRole={shape === 'rider' ? 'image' : 'button'}
      accessibilityLabel={label}
      onPress={() => onPress(marker)}
    >
      <MarkerSymbol {...appearance} />
    </Marker>
  );
});
