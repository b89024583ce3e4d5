import { randomBytes } from 'node:crypto';
import { anImage } from '../support/images';
import { aCachedFile, bytesAt } from '../support/phone/fileSystem';

const newPath = ({ uid }) => `${uid}/${randomBytes(16).toString('hex')}`;

export async function upload(user, options = {}) {
  const { path = newPath(user), format = 'png', onProgress = jest.fn(), signal } = options;
  const bytes = await anImage({ format, color: `#${randomBytes(3).toString('hex')}` });
  const file = { uri: await aCachedFile(bytes), mimeType: `image/${format}` };
  return { path, bytes, blobPath: await user.mediaStore.put(path, file, onProgress, signal) };
}

/** Reads as someone new, so that no device's own copy can answer for the store. */
const readerFor = newUser => async path => bytesAt((await newUser()).mediaStore.getUrl(path));

/** `newUser` gives `{ uid, mediaStore }`: a new user, signed in on a device of their own. */
export function mediaStoreContract(newUser) {
  const read = readerFor(newUser);

  test.each(['webp', 'jpeg', 'png'])('another user reads a %s byte for byte', async format => {
    const { path, blobPath, bytes } = await upload(await newUser(), { format });

    expect(blobPath).toBe(path);
    expect(await read(path)).toEqual(bytes);
  });

  test('progress never falls, and ends at 1', async () => {
    const fractions = [0];

    await upload(await newUser(), { onProgress: fraction => fractions.push(fraction) });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('putting a path again replaces the file', async () => {
    const owner = await newUser();
    const { path } = await upload(owner);

    const { bytes } = await upload(owner, { path });

    expect(await bytesAt(owner.mediaStore.getUrl(path))).toEqual(bytes);
    expect(await read(path)).toEqual(bytes);
  });

  test('a cancelled upload fails, and stores nothing', async () => {
    const owner = await newUser();
    const path = newPath(owner);

    await expect(upload(owner, { path, signal: AbortSignal.abort() })).rejects.toThrow();
    await expect(read(path)).rejects.toThrow();
  });

  test('a removed file is gone, and removing it again succeeds', async () => {
    const owner = await newUser();
    const { path } = await upload(owner);

    await owner.mediaStore.remove(path);
    await owner.mediaStore.remove(path);

    await expect(bytesAt(owner.mediaStore.getUrl(path))).rejects.toThrow();
    await expect(read(path)).rejects.toThrow();
  });

  test("nobody adds, replaces or removes a file under another's prefix", async () => {
    const [owner, other] = [await newUser(), await newUser()];
    const { path, bytes } = await upload(owner);

    await expect(upload(other, { path: newPath(owner) })).rejects.toThrow();
    await expect(upload(other, { path })).rejects.toThrow();
    await expect(other.mediaStore.remove(path)).rejects.toThrow();
    expect(await read(path)).toEqual(bytes);
  });

  test("a user's paths are not listed", async () => {
    const [uid, name] = (await upload(await newUser())).path.split('/');

    for (const folder of ['', uid, `${uid}/`]) {
      expect(String(await read(folder).catch(() => ''))).not.toContain(name);
    }
  });
}

export function fileRemoverContract(fileRemover, newUser) {
  const read = readerFor(newUser);

  test('removes the files named, there or not, and no others', async () => {
    const owner = await newUser();
    const [removed, spared] = [await upload(owner), await upload(owner)];

    await fileRemover.remove([newPath(owner), removed.path]);
    await fileRemover.remove([]);

    await expect(read(removed.path)).rejects.toThrow();
    expect(await read(spared.path)).toEqual(spared.bytes);
  });

  test('removes all of one user, not of a longer uid, and can be repeated', async () => {
    const [leaving, staying] = [await newUser(), await newUser()];
    const [removed, spared] = [await upload(leaving), await upload(staying)];

    await fileRemover.removeAllOf(leaving.uid);
    await fileRemover.removeAllOf(leaving.uid);
    await fileRemover.removeAllOf(staying.uid.slice(0, -1));

    await expect(read(removed.path)).rejects.toThrow();
    expect(await read(spared.path)).toEqual(spared.bytes);
  });
}
