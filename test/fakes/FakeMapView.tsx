import { Pressable, View } from 'react-native';

import { useVisibleMarkers } from '../../dev/map/useVisibleMarkers';

/** Renders each visible marker as a button. A test reads the props from the element with id "map". */
export function FakeMapView(props) {
  const { MarkerSymbol, onMarkerPress } = props;
  const markers = useVisibleMarkers(props);
  return (
    <View testID="map" {...props} markers={markers}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={() => onMarkerPress?.(marker)}
        >
          <MarkerSymbol {...marker} />
        </Pressable>
      ))}
    </View>
  );
}
