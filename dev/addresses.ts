import { FUNCTIONS_REGION } from '@meguri/domain/callable';

export const PROJECT_ID = 'demo-meguri';
export const LOOPBACK = '127.0.0.1';

/** Where `npm run dev` listens. Tests take free ports instead. */
export const DEV_PORTS = {
  app: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};
export type StackPorts = typeof DEV_PORTS;

/** The dev server, which serves the app and the server side of the stand-ins. */
export function devServerUrl(ports: StackPorts): string {
  return `http://${LOOPBACK}:${ports.app}`;
}

export function functionUrl(ports: StackPorts, name: string): string {
  return `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}
