import type { MapStyleElement } from 'react-native-maps';

import { type MapColors, mapPalettes } from '@/constants/mapColors';
import type { ColorScheme } from '@/constants/theme';

function buildMapStyle({ land, road, park, water, label, boundary }: MapColors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: boundary }] },
    { featureType: 'landscape.man_made', elementType: 'geometry.stroke', stylers: [{ color: boundary }] },
    // Google's points of interest would compete with the markers, and its terms forbid storing them as places.
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road', elementType: 'labels.icon', stylers: hidden },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: boundary }] },
    { featureType: 'transit.station.bus', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const googleMapStyles: Record<ColorScheme, MapStyleElement[]> = {
  light: buildMapStyle(mapPalettes.light),
  dark: buildMapStyle(mapPalettes.dark),
};
