import { fireEvent, screen } from '@testing-library/react-native';
import { FakeBackend } from '../../../tests/support/FakeBackend';
import { pressControl } from '../../../tests/support/interactions';
import {
  addPastWalk,
  renderPastWalk,
} from '../../../tests/support/renderPastWalk';

let app;
let backend;
let phone;

beforeEach(async () => {
  backend = new FakeBackend();
  phone = backend.createServices();
  addPastWalk(backend);
  app = await renderPastWalk(phone);
  await app.pressButton('Report: Old Mill');
});

async function fillForm(note: string) {
  await pressControl(phone, 'checkbox', 'Its wheel still turns.');
  await pressControl(phone, 'checkbox', 'The mill is old.');
  await pressControl(phone, 'radio', 'Wrong place');
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

test('sends the sentences, the category and a note of 500 characters', async () => {
  const note = 'x'.repeat(500);
  await fillForm(note);

  await app.pressButton('Send report');

  expect([...backend.reports.values()]).toMatchObject([
    { sentenceIndexes: [0, 2], category: 'wrongPlace', note },
  ]);
});

test('refuses a note of 501 characters and keeps all of it', async () => {
  const note = 'x'.repeat(501);
  await fillForm(note);

  await app.pressButton('Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it to 500/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(note);
  expect(backend.reports.size).toBe(0);
});

test('names the missing choices of an empty report', async () => {
  await app.pressButton('Send report');

  expect(screen.getByText('Choose at least one sentence.')).toBeOnTheScreen();
  expect(screen.getByText('Choose what is wrong.')).toBeOnTheScreen();
});

test('Cancel asks before it discards a note', async () => {
  await fillForm('It is a sawmill.');

  await app.pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
