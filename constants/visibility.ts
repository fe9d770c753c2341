import type { IconName } from './icons';

export const visibilities = ['private', 'followers', 'public'] as const;

export type Visibility = (typeof visibilities)[number];

export const visibilityIcons: Record<Visibility, IconName> = {
  private: 'lock-closed-outline',
  followers: 'people-outline',
  public: 'earth-outline',
};
