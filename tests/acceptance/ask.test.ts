import { fireEvent, screen } from '@testing-library/react-native';
import { warmAskFunctions } from '../../dev/warmUp';
import { pressControl } from '../support/interactions';
import { startWalkAt } from '../support/startWalkAt';

beforeAll(() => warmAskFunctions('Lindenfurt Cathedral', 'en'));

test('acceptance check 5: "When was this built?" gets an answer with audio and a source', async () => {
  const phone = await startWalkAt('Lindenfurt Cathedral');
  await pressControl(phone, 'button', 'Ask');
  const narrationAudio = phone.audioPlayer.activeRequest.segments.at(-1);

  fireEvent.changeText(
    screen.getByLabelText('Your question'),
    'When was this built?',
  );
  await pressControl(phone, 'button', 'Send');

  expect(screen.getByText(/1894/)).toBeOnTheScreen();
  expect(phone.audioPlayer.activeRequest.segments).not.toContainEqual(
    narrationAudio,
  );
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Sources · [1-9]/ }),
  ).toBeOnTheScreen();
});
