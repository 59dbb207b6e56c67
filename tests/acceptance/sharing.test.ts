import { pressControl } from '../support/interactions';
import { createPhone, launchSignedInApp } from '../support/launchApp';
import { moveToDestination } from '../support/sampleTown';

let phone;
let killApp;

beforeEach(async () => {
  phone = await createPhone();
  ({ killApp } = await launchSignedInApp(phone));
  // A share omits the places near the walk's first and last point.
  await moveToDestination(phone, 'Open fields');
  await pressControl(phone, 'button', 'Start walk');
  await moveToDestination(phone, 'River Palace');
  await moveToDestination(phone, 'Open fields');
  await pressControl(phone, 'button', 'End walk');
  await pressControl(phone, 'tab', 'Library');
  await pressControl(phone, 'button', /1\splace$/);
  await pressControl(phone, 'button', 'Share');
});

function openSharedLink() {
  killApp();
  return fetch(phone.shareSheet.sharedUrls[0]);
}

test('the link of a shared past walk opens a page with its transcript', async () => {
  const response = await openSharedLink();

  expect(await response.text()).toMatch(
    'The River Palace is a Renaissance residence',
  );
});

test('the link stops working after Stop sharing', async () => {
  await pressControl(phone, 'button', 'Stop sharing');

  expect((await openSharedLink()).status).toBe(404);
});
