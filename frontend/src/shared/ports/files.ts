import type { Cut, Size } from '@meguri/domain/imagePlan';

export interface PickedFile {
  uri: string;
  name: string;
  bytes: number;
}

export interface ImageFile {
  uri: string;
  mimeType: 'image/webp' | 'image/jpeg' | 'image/png';
}

/** A checked image. Its size is the upright one, with the EXIF orientation applied. */
export interface SourceImage extends ImageFile, Size {
  /** As in EXIF, from 1 to 8. */
  orientation: number;
}

/** Pickers ask for permission when opened, and reject with `photoAccessDenied` without it. */
export interface FilePicker {
  /** Empty if the person cancels. */
  pickImages: (limit: number) => Promise<PickedFile[]>;
  pickTextFile: () => Promise<PickedFile | null>;
}

export interface ImageEditor {
  /** Makes a temporary file of each cut: upright, in sRGB, with transparency and no metadata. */
  render: (source: SourceImage, cuts: Cut[]) => Promise<ImageFile[]>;
  /** As `#rrggbb`. */
  averageColor: (file: ImageFile) => Promise<string>;
}

/** Kept files are named by a relative path, since their address may change between launches. */
export interface LocalFiles {
  read: (uri: string) => Promise<Uint8Array>;
  /** Frees a picked or rendered file. */
  discard: (uri: string) => Promise<void>;
  /** Copies a file into storage that outlives the app's process. */
  keep: (uri: string, path: string) => Promise<void>;
  uriOfKept: (path: string) => Promise<string>;
  /** Removes a kept file or a folder of them. Removing what is not there succeeds. */
  removeKept: (path: string) => Promise<void>;
}

export interface Gallery {
  /** Saves the image at `url` among the person's pictures. `name` has no extension. */
  save: (url: string, name: string) => Promise<void>;
}
