/** As much of XMLHttpRequest as an upload uses, since Node has none. It sends real requests. */
export class UploadRequest {
  status = 0;
  upload = {};
  headers = {};
  controller = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  async send(body) {
    const { method, headers, controller } = this;
    const sending = fetch(this.url, { method, headers, body, signal: controller.signal });
    this.status = await sending.then(
      response => response.status,
      () => 0,
    );
    if (this.status) {
      this.upload.onprogress?.({ loaded: 1, total: 1 });
    }
    this.onloadend();
  }

  abort() {
    this.controller.abort();
  }
}
