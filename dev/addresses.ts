import { FUNCTIONS_REGION } from '@hereabouts/contracts';

export const PROJECT_ID = 'demo-hereabouts';
export const HOST = '127.0.0.1';

/** Shifts every port, so that several checkouts can run side by side. */
export const PORT_OFFSET = Number(process.env.HEREABOUTS_PORT_OFFSET ?? 0);

export const PORTS = {
  preview: 7100 + PORT_OFFSET,
  control: 7101 + PORT_OFFSET,
  functions: 7102 + PORT_OFFSET,
  auth: 7103 + PORT_OFFSET,
  firestore: 7104 + PORT_OFFSET,
  providers: 7105 + PORT_OFFSET,
  smtp: 7106 + PORT_OFFSET,
  firestoreWebSocket: 7107 + PORT_OFFSET,
  hub: 7108 + PORT_OFFSET,
  logging: 7109 + PORT_OFFSET,
  eventarc: 7110 + PORT_OFFSET,
  tasks: 7111 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
};

export type ServerName = keyof typeof PORTS;

export function getLocalUrl(serverName: ServerName): string {
  return `http://${HOST}:${PORTS[serverName]}`;
}

export const FUNCTIONS_PATH = `/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const FUNCTIONS_BASE_URL = getLocalUrl('functions') + FUNCTIONS_PATH;
