import { pressControl } from './interactions';
import { createPhone, launchSignedInApp } from './launchApp';

/** A new user's phone, with the player open at a sight of the sample town. */
export async function startWalkAt(destinationName: string) {
  const phone = await createPhone(destinationName);
  await launchSignedInApp(phone);
  await pressControl(phone, 'button', 'Start walk');
  return phone;
}
