import type { ColorScheme } from '@/constants/theme';

export type MapColors = Record<'land' | 'road' | 'park' | 'water' | 'label' | 'boundary', string>;

export const mapPalettes: Record<ColorScheme, MapColors> = {
  light: {
    land: '#F1F0EB',
    road: '#FFFFFF',
    park: '#DAEBD3',
    water: '#C8E1F2',
    label: '#616B79',
    boundary: '#C9CED6',
  },
  dark: {
    land: '#1E2125',
    road: '#2E3238',
    park: '#1E2F24',
    water: '#17303F',
    label: '#A0A7B1',
    boundary: '#555B65',
  },
};
