import { planPage, type RenditionPlan } from '@meguri/domain/imagePlan';
import { toRendition } from '@meguri/domain/workContent';
import { omit } from 'es-toolkit';
import type { ImageFile, PickedFile, SourceImage } from '../../../shared/ports/files';
import type { Session } from '../../../shared/ports/Ports';
import { newBlobPath, newId } from '../../../shared/services/ids';
import { inspectImage } from '../../../shared/services/imageService';
import { Failure } from '../../../shared/transforms/failure';
import type { DraftPage } from '../drafts/draft';
import { pageFolder } from '../drafts/DraftService';
import { planPreview } from './PageTransform';

/** Checks a picked file and keeps it with the draft. Throws a Failure that says what is wrong. */
export async function admitPage(
  session: Session,
  draftId: string,
  file: PickedFile,
): Promise<DraftPage> {
  const { localFiles, imageEditor } = session;
  const source = await inspectImage(session, file);
  const preview = await renderPreview(session, source);
  const id = newId(session);

  const keep = async ({ uri, mimeType }: ImageFile, name: string) => {
    const path = `${pageFolder(session, draftId, id)}/${mimeType.replace('image/', `${name}.`)}`;
    await localFiles.keep(uri, path);
    return path;
  };
  const [sourcePath, previewPath, color] = await Promise.all([
    keep(source, 'source'),
    keep(preview, 'preview'),
    imageEditor.averageColor(preview),
  ]);
  await localFiles.discard(preview.uri);

  const withPaths = (plan: RenditionPlan) =>
    toRendition(
      plan,
      plan.cuts.map(() => newBlobPath(session)),
    );
  const { view, full } = planPage(source);
  return {
    id,
    alt: '',
    files: { ...withPaths(view), full: full && withPaths(full) },
    thumbnail: { blobPath: newBlobPath(session), color },
    picked: { ...omit(source, ['uri']), name: file.name, sourcePath, previewPath },
  };
}

/** The first time that the file is decoded, so damage inside it shows here. */
async function renderPreview({ imageEditor }: Session, source: SourceImage): Promise<ImageFile> {
  const [preview] = await imageEditor.render(source, [planPreview(source)]).catch(() => []);
  if (!preview) {
    throw new Failure('imageDamaged');
  }
  return preview;
}
