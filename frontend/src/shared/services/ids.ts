import type { Ports, Session } from '../ports/Ports';

const ID_BYTES = 16;

/** 128 secure random bits. Firestore's own ids come from `Math.random` on a phone. */
export function newId({ randomBytes }: Pick<Ports, 'randomBytes'>): string {
  return Array.from(randomBytes(ID_BYTES), byte => byte.toString(16).padStart(2, '0')).join('');
}

export function newBlobPath(session: Session): string {
  return `${session.uid}/${newId(session)}`;
}
