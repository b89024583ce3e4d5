import { functionUrl, LOOPBACK } from '../../dev/addresses';
import { ports } from './backend';

async function post(url, body, headers = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

export async function idTokenFor({ email, password }) {
  const api = `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com/v1`;
  const response = await post(`${api}/accounts:signInWithPassword?key=emulator`, {
    email,
    password,
  });
  return (await response.json()).idToken;
}

/** Calls an emulated callable as a user, or with null as a stranger. A refusal is thrown by name. */
export async function callAs(user, name, data) {
  const idToken = user && (user.idToken ?? (await idTokenFor(user)));
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  const { result, error } = await (await post(functionUrl(ports, name), { data }, headers)).json();
  if (error) {
    throw new Error(error.details?.refusal ?? error.message);
  }
  return result;
}

/** The emulator fires no schedules by itself. */
export async function fireSchedule(name) {
  const response = await post(functionUrl(ports, `${name}-0`), {});
  if (!response.ok) {
    throw new Error(`${name} answered ${response.status}`);
  }
}
