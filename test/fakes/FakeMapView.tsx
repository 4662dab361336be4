import { Pressable, View } from 'react-native';

/** Renders each marker as a button. A test reads the other props from the element with id "map". */
export function FakeMapView({ markers, MarkerSymbol, onMarkerPress, ...props }) {
  return (
    <View testID="map" markers={markers} {...props}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <MarkerSymbol {...marker} />
        </Pressable>
      ))}
    </View>
  );
}
