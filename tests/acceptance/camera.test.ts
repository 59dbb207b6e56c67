import { screen } from '@testing-library/react-native';
import { createBlankImage, createVisitorPhoto } from '../support/cameraPhotos';
import { pressControl } from '../support/interactions';
import { startWalkAt } from '../support/startWalkAt';

async function takePhotoAtPalace(photo: Buffer) {
  const phone = await startWalkAt('River Palace');
  phone.camera.photoBase64 = photo.toString('base64');
  await pressControl(phone, 'button', 'Camera');
  await pressControl(phone, 'button', 'Take a photo');
  return phone;
}

test('acceptance check 6: a blank wall is not recognised, and Retake is offered', async () => {
  await takePhotoAtPalace(await createBlankImage().jpeg().toBuffer());

  expect(screen.getByText('Not sure what this is')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});

test('a photo of a place other than the nearest is named and narrated', async () => {
  const phone = await takePhotoAtPalace(
    await createVisitorPhoto('cathedral.jpg'),
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Lindenfurt Cathedral');
  expect(phone.audioPlayer.activeRequest?.title).toBe('Lindenfurt Cathedral');
});
