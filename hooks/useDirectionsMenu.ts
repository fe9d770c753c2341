import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { APPLICATION_ID } from '@/constants/brand';
import { showActionMenu } from '@/stores/overlayStore';
import { type DirectionsLink, getDirectionsLinks } from '@/utils/directions';
import type { Coordinate } from '@/utils/geo';

import { useOpenUrl } from './useOpenUrl';

export interface DirectionsPlace extends Coordinate {
  nameOriginal: string;
  isApproximate?: boolean;
  region: { countryCode: string } | null;
}

/** Returns a function that offers the navigation apps for a place, or opens the only one. */
export function useDirectionsMenu(): (place: DirectionsPlace) => void {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const openLink = ({ url, fallbackUrl }: DirectionsLink): void => openUrl(url, fallbackUrl);

  return ({ nameOriginal, lat, lng, isApproximate = false, region }) => {
    const links = getDirectionsLinks(
      { name: nameOriginal, lat, lng, isApproximate, countryCode: region?.countryCode ?? null },
      { platform: Platform.OS, applicationId: APPLICATION_ID },
    );
    if (links.length === 1) return links.forEach(openLink);
    showActionMenu({
      title: t(isApproximate ? 'place.directions.approximateTitle' : 'place.directions.title'),
      actions: links.map((link) => ({
        label: t(`place.directions.${link.provider}`),
        icon: 'navigate-outline',
        onPress: () => openLink(link),
      })),
    });
  };
}
