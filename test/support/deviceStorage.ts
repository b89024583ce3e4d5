/** All that the app keeps in this browser: its stored values by key, and the paths of kept files. */
export function readDevice(page) {
  return page.evaluate(async () => {
    const answerTo = request =>
      new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await answerTo(indexedDB.open('meguri'));
    const [name] = database.objectStoreNames;
    const store = database.transaction(name).objectStore(name);
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()].map(answerTo));
    database.close();
    const files = await (await caches.open('kept-files')).keys();
    return {
      values: Object.fromEntries(keys.map((key, index) => [key, values[index]])),
      files: files.map(request => new URL(request.url).pathname),
    };
  });
}
