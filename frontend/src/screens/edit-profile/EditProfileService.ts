import { planAvatar } from '@meguri/domain/imagePlan';
import type { ProfileFields } from '@meguri/domain/user';
import { noop } from 'es-toolkit';
import type { ImageFile } from '../../shared/ports/files';
import type { Session } from '../../shared/ports/Ports';
import { supplied } from '../../shared/ports/supplied';
import { withinDeadline } from '../../shared/services/connection';
import { newBlobPath } from '../../shared/services/ids';
import { inspectImage } from '../../shared/services/imageService';
import { logFailure } from '../../shared/services/notices';
import { isAnothersHandle, saveProfile } from '../../shared/services/profileService';
import { Failure } from '../../shared/transforms/failure';

/** Its path is fixed when it is picked, so that saving again leaves no second file. */
export interface NewAvatar {
  file: ImageFile;
  blobPath: string;
}

export type AvatarChoice = NewAvatar | 'kept' | 'removed';

/** Null if the person cancels. */
export async function pickAvatar(session: Session): Promise<NewAvatar | null> {
  const [picked] = await session.filePicker.pickImages(1);
  if (!picked) {
    return null;
  }
  try {
    const source = await inspectImage(session, picked);
    const [file] = await session.imageEditor.render(source, [planAvatar(source)]);
    if (!file) {
      throw new Failure('imageDamaged');
    }
    return { file, blobPath: newBlobPath(session) };
  } finally {
    session.localFiles.discard(picked.uri).catch(logFailure);
  }
}

/** The server releases the file of an avatar that is replaced or removed. */
export async function saveEdits(session: Session, fields: ProfileFields, avatar: AvatarChoice) {
  if (typeof avatar === 'string') {
    return saveProfile(session, avatar === 'kept' ? fields : { ...fields, avatarUrl: null });
  }
  // Asked first, so that no file is stored for a save that cannot succeed.
  if (await isAnothersHandle(session, fields.handle)) {
    return 'handleTaken';
  }
  const store = supplied(session.mediaStore);
  const avatarUrl = await withinDeadline(store.put(avatar.blobPath, avatar.file, noop));
  return saveProfile(session, { ...fields, avatarUrl });
}
