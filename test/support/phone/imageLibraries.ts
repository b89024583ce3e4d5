import { Platform } from 'react-native';
import sharp from 'sharp';
import { aCachedFile, bytesAt } from './fileSystem';

// Both libraries as their patched native sources read, faults included, carried out by sharp.

/** iOS decodes at the size that fits the box before it looks at the orientation. */
async function decode(bytes, box) {
  const { width, height } = await sharp(bytes).metadata();
  const scale = Platform.OS === 'ios' ? Math.min(1, box.width / width, box.height / height) : 1;
  const side = Math.ceil(scale * Math.max(width, height));
  const upright = sharp(bytes).autoOrient().resize(side, side, { fit: 'inside' });
  const { data, info } = await upright.raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

export const imageResizer = {
  async createResizedImage(uri, width, height, format, quality, turn, folder, keepMeta, { mode }) {
    if (format === 'WEBP' && Platform.OS === 'ios') {
      throw new Error("Can't save the image.");
    }
    const image = (await decode(await bytesAt(uri), { width, height }))
      .rotate(turn)
      .resize(width, height, { fit: mode === 'stretch' ? 'fill' : 'inside' })
      .flatten(format === 'JPEG' && { background: 'white' })
      .toFormat(format.toLowerCase(), format === 'PNG' ? {} : { quality, effort: 0 });
    const tagged = keepMeta ? image.withExif({ IFD0: { Make: 'Camera' } }) : image;
    const { data, info } = await tagged.toBuffer({ resolveWithObject: true });
    return { uri: await aCachedFile(data), width: info.width, height: info.height };
  },
};

export const cropper = {
  /** Android cuts the pixels as they are stored, and copies the metadata. */
  async cropImage(uri, { offset, size, format }) {
    const source = sharp(await bytesAt(uri));
    const part = (Platform.OS === 'ios' ? source.autoOrient() : source.keepMetadata())
      .extract({ left: offset.x, top: offset.y, ...size })
      .toFormat(format, format === 'png' ? { compressionLevel: 1 } : { quality: 100 });
    return { uri: await aCachedFile(await part.toBuffer()) };
  },
};
