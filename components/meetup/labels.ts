import type { TFunction } from 'i18next';

import type { Meetup } from '@/api/meetups';
import { type Language, languages } from '@/constants/languages';
import { formatNumber } from '@/utils/format';

export function listLanguageOptions(t: TFunction): { value: Language; label: string }[] {
  return languages.map((value) => ({ value, label: t(`meetup.languages.${value}`) }));
}

/** "2 seats left", "Full", "Cancelled" or "Ended". */
export function formatAvailability({ status, seatsLeft }: Meetup, t: TFunction): string {
  return status === 'open' ? t('meetup.seatsLeft', { count: seatsLeft }) : t(`meetup.status.${status}`);
}

/** The server rounds the distance to 0.5 km. */
export function formatRoundedDistance({ distanceM }: Meetup, t: TFunction): string {
  return distanceM === 0 ? t('meetup.closeBy') : `${formatNumber(distanceM / 1000)} km`;
}
