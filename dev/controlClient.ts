import type { Position } from '@hereabouts/contracts';
import type { MailMessage } from '../functions/src/core/dependencies';
import { getLocalUrl } from './addresses';
import type { MediaFault } from './fakes/fileMediaStore';
import type { Tour } from './providers/dataset';
import type { ProviderFaults } from './providers/providerFaults';

export interface Faults {
  providers?: ProviderFaults;
  media?: MediaFault;
  isMailFailing?: boolean;
}

export async function fetchInbox(): Promise<MailMessage[]> {
  return (await fetch(`${getLocalUrl('control')}/inbox`)).json();
}

export async function fetchTour(): Promise<Tour> {
  return (await fetch(`${getLocalUrl('control')}/tour`)).json();
}

/** Replaces all faults of the running stack. */
export async function setFaults(faults: Faults): Promise<void> {
  await fetch(`${getLocalUrl('control')}/faults`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(faults),
  });
}

/** Returns the code in the latest message to `email`. */
export function findLoginCode(messages: MailMessage[], email: string): string {
  const code = messages
    .findLast(({ to }) => to === email)
    ?.text.match(/\b\d{6}\b/);
  if (!code) {
    throw new Error(`the inbox has no login code for ${email}`);
  }
  return code[0];
}

export async function fetchDestination(name: string): Promise<Position> {
  const { destinations } = await fetchTour();
  const destination = destinations.find((candidate) => candidate.name === name);
  if (!destination) {
    throw new Error(`the tour has no destination named ${name}`);
  }
  return destination.position;
}
