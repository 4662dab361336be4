import type { MapStyleElement } from 'react-native-maps';

import type { ColorScheme } from '@/theme/colors';
import { MAP_COLORS, type MapColors } from '@/theme/mapColors';

function createStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    // The provider's shop and bus stop icons would be mistaken for the app's markers.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.avenue }] },
    { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: colors.street }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

/** For Android. Apple Maps has no custom styles and follows `userInterfaceStyle`. */
export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: createStyle(MAP_COLORS.light),
  dark: createStyle(MAP_COLORS.dark),
};
