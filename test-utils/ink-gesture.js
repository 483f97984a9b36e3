import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const TOUCHES = [
  { x: 40, y: 120 },
  { x: 90, y: 40 },
  { x: 140, y: 120 },
  { x: 260, y: 80 },
];

/** Lays the open pad out and draws one stroke on it. */
export async function drawStroke() {
  const layout = { x: 0, y: 0, width: 358, height: 200 };
  fireEvent(await screen.findByTestId('ink-canvas'), 'layout', { nativeEvent: { layout } });
  await act(async () => {});
  await act(async () => fireGestureHandler(getByGestureTestId('ink-gesture'), TOUCHES));
  await screen.findByRole('button', { name: 'Clear' });
}
