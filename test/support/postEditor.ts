import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressMapPoint } from '../fakes/FakeMap';
import { enterText, pressControl } from './renderApp';

export async function openPath(path: string) {
  await act(async () => router.navigate(path));
}

export async function addLibraryPhoto() {
  await pressControl('Add photos');
  await pressControl(/Choose from library/);
  await screen.findByRole('button', { name: 'Photo 1' });
}

export async function tapPoint(coordinate) {
  await pressControl('Pick on the map');
  await screen.findByTestId('point-map');
  pressMapPoint(coordinate);
}

export async function addTappedPlace(name: string, coordinate) {
  await tapPoint(coordinate);
  await enterText('Name this place', name);
  await pressControl('Add this place');
  await screen.findByRole('button', { name: `Remove ${name}` });
}

export async function rateAndSavePost() {
  await pressControl('4 out of 5 stars', 'radio');
  await pressControl('Pin to my map');
}
