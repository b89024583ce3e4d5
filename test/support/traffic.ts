/**
 * Records every address that a page asks for and all the data that it fetches. Gives the way to
 * read the recording. Firestore's answers stream and never end, so they are taken as they arrive.
 */
export async function recordTraffic(page) {
  const recording = new Map();
  const keep = (id, data) => recording.set(id, (recording.get(id) ?? '') + data);
  page.on('request', request => keep('addresses', `${decodeURI(request.url())}\n`));
  await page.exposeFunction('keepTraffic', keep);

  await page.addInitScript(() => {
    const { fetch } = window;
    window.fetch = async (...request) => {
      const response = await fetch(...request);
      const id = crypto.randomUUID();
      const recorder = new WritableStream({ write: data => window.keepTraffic(id, data) });
      // A stream ends in an error when the page stops listening.
      Promise.allSettled([
        response.clone().body?.pipeThrough(new TextDecoderStream()).pipeTo(recorder),
      ]);
      return response;
    };

    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      this.addEventListener('progress', () => window.keepTraffic('xhr', String(this.response)));
      send.call(this, body);
    };
  });
  return () => [...recording.values()].join('\n');
}
