import type { LocalFiles } from '../../frontend/src/shared/ports/files';

const openKept = () => caches.open('kept-files');
const addressOf = (path: string) => new URL(`/kept/${path}/`, location.origin).href;
const urisByAddress = new Map<string, string>();

/** Files are blob addresses. Kept ones lie in Cache Storage, which outlives a reload. */
export const localFiles: LocalFiles = {
  read: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  discard(uri) {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  },

  async keep(uri, path) {
    const blob = await (await fetch(uri)).blob();
    await (await openKept()).put(addressOf(path), new Response(blob));
    urisByAddress.delete(addressOf(path));
  },

  async uriOfKept(path) {
    const address = addressOf(path);
    const kept = await (await openKept()).match(address);
    if (!kept) {
      throw new Error(`No file is kept at ${path}`);
    }
    const uri = urisByAddress.get(address) ?? URL.createObjectURL(await kept.blob());
    urisByAddress.set(address, uri);
    return uri;
  },

  async removeKept(path) {
    const kept = await openKept();
    const addresses = (await kept.keys()).map(request => request.url);
    for (const address of addresses.filter(url => url.startsWith(addressOf(path)))) {
      URL.revokeObjectURL(urisByAddress.get(address) ?? '');
      urisByAddress.delete(address);
      await kept.delete(address);
    }
  },
};
