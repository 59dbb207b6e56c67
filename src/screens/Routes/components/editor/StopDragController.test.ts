import { buildStops } from '../../../../../tests/support/FakeBackend';
import { launchStores } from '../../../../../tests/support/stores';
import { RouteDraftStore } from '../../../../stores/planning/RouteDraftStore';
import { StopDragController } from './StopDragController';

/** Four rows, of which the second is twice as high as the others. */
async function startDrag(index: number) {
  const { stores } = await launchStores();
  const stops = buildStops(4);
  const draft = new RouteDraftStore(stores, {
    name: '',
    origin: 'user',
    stops,
  });
  const drag = new StopDragController(draft);
  [70, 140, 70, 70].forEach((height, rowIndex) =>
    drag.setRowHeight(stops[rowIndex].id, height),
  );
  drag.startDrag(index);
  const getOrder = () => draft.stops.map((stop) => stops.indexOf(stop));
  return { drag, getOrder };
}

test.each([
  [69, [0, 1, 2, 3]],
  [71, [1, 0, 2, 3]],
])(
  'passes a row at half of its height: %i pt gives %j',
  async (translationY, expected) => {
    const { drag, getOrder } = await startDrag(0);

    drag.movePointer(translationY, 0);
    drag.dropRow();

    expect(getOrder()).toEqual(expected);
  },
);

test('drops a row that is dragged above the list at index 0', async () => {
  const { drag, getOrder } = await startDrag(2);

  drag.movePointer(-2000, 0);
  drag.dropRow();

  expect(getOrder()).toEqual([2, 0, 1, 3]);
});

test('counts the scrolled distance as movement', async () => {
  const { drag, getOrder } = await startDrag(0);

  drag.setScrollY(280);
  drag.dropRow();

  expect(getOrder()).toEqual([1, 2, 3, 0]);
});

test('shifts the passed rows by the height of the dragged row', async () => {
  const { drag } = await startDrag(1);

  drag.movePointer(70, 0);

  expect([0, 2, 3].map((index) => drag.getShiftY(index))).toEqual([0, -140, 0]);
});

test('scrolls only back into the list after the row has reached its end', async () => {
  const { drag } = await startDrag(0);

  drag.movePointer(281, 0);

  expect([1, -1].filter((deltaY) => drag.canMove(deltaY))).toEqual([-1]);
});

test('keeps the order when the system cancels the gesture', async () => {
  const { drag, getOrder } = await startDrag(0);

  drag.movePointer(300, 0);
  drag.cancelDrag();

  expect(getOrder()).toEqual([0, 1, 2, 3]);
});
