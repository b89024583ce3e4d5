import { unlockWorkCall, type UnlockRequest } from '@meguri/domain/pointCalls';
import type { Session } from '../../shared/ports/Ports';
import { call } from '../../shared/services/functions';

export async function unlockWork(session: Session, request: UnlockRequest): Promise<void> {
  await call(session, unlockWorkCall, request);
}
