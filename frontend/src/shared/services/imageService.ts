import { LIMITS } from '@meguri/domain/limits';
import type { PickedFile, SourceImage } from '../ports/files';
import type { Ports } from '../ports/Ports';
import { Failure } from '../transforms/failure';
import { describeImage } from '../transforms/imageBytes';

/** The gate of the image pipeline. What passes can go to `imageEditor.render` with a plan. */
export async function inspectImage({ localFiles }: Ports, file: PickedFile): Promise<SourceImage> {
  if (file.bytes > LIMITS.imageBytes) {
    throw new Failure('imageBytes');
  }
  return { uri: file.uri, ...describeImage(await localFiles.read(file.uri)) };
}
