import { act, renderHook } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { createWrapper } from '../../../tests/support/createWrapper';
import { getPosition } from '../../../tests/support/positions';
import {
  createTestServices,
  launchStores,
} from '../../../tests/support/stores';
import { useCameraGestures } from './useCameraGestures';

const CAMERA = { center: getPosition(0), zoom: 14 };
const SIZE = { width: 400, height: 400 };

test('a pinch reports only its final camera', async () => {
  const onRest = jest.fn();
  const { rootStore } = await launchStores(createTestServices());
  const { result } = renderHook(() => useCameraGestures(CAMERA, SIZE, onRest), {
    wrapper: createWrapper(rootStore),
  });
  const [, pinch] = result.current.gesture.gestures;
  const events = [1, 1, 2, 4, 8].map((scale) => ({ scale }));

  act(() => fireGestureHandler(pinch, events));

  expect(onRest.mock.calls).toMatchObject([[{ zoom: 17 }]]);
});
