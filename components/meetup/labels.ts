import type { TFunction } from 'i18next';

import type { Meetup } from '@/api/meetups';
import { languageNames, languages } from '@/constants/languages';
import { formatNumber } from '@/utils/format';

export const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

/** "2 seats left", "Full", "Cancelled" or "Ended". */
export function formatAvailability({ status, seatsLeft }: Meetup, t: TFunction): string {
  return status === 'open' ? t('meetup.seatsLeft', { count: seatsLeft }) : t(`meetup.status.${status}`);
}

/** The server rounds the distance to 0.5 km. */
export function formatRoundedDistance({ distanceM }: Meetup, t: TFunction): string {
  return distanceM === 0 ? t('meetup.closeBy') : `${formatNumber(distanceM / 1000)} km`;
}
