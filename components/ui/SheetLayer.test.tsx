import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ScreenLayer, SheetLayer } from './SheetLayer';

function Layers({ sheetNames }) {
  return (
    <>
      <ScreenLayer>
        <Text>Screen</Text>
      </ScreenLayer>
      {sheetNames.map((name) => (
        <SheetLayer key={name}>
          <Text>{name}</Text>
        </SheetLayer>
      ))}
    </>
  );
}

const getAccessibleTexts = () => screen.getAllByText(/./).map((text) => text.props.children);

it('exposes only the topmost sheet to a screen reader', () => {
  render(<Layers sheetNames={['Comments', 'Menu']} />);

  expect(getAccessibleTexts()).toEqual(['Menu']);
});

it('exposes the screen again when the last sheet closes', () => {
  render(<Layers sheetNames={['Menu']} />);

  screen.rerender(<Layers sheetNames={[]} />);

  expect(getAccessibleTexts()).toEqual(['Screen']);
});
