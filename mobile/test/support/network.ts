import { request } from 'node:http';
import { Platform } from 'react-native';

/** The line between the phone and the server, which a test can cut. */
export const line = {
  /** "POST /orders" for each request that the app has made. */
  requests: [],
  underWay: 0,
  /** Gives `before`, `after`, `timeout` or `hang` for a request that is to fail in that way. */
  fault: (_request) => null,
  failOnce(failing, fault, occurrence = 1) {
    let seen = 0;
    this.fault = (request) => request === failing && (seen += 1) === occurrence && fault;
  },
  /** Until the app has its answers, and they have led to no more requests. */
  async untilQuiet() {
    const { length } = this.requests;
    const wasBusy = this.underWay > 0;
    for (let turn = 0; turn < 10; turn += 1) await new Promise((resolve) => setTimeout(resolve, 5));
    if (wasBusy || this.requests.length > length) await this.untilQuiet();
  },
  reset() {
    this.requests = [];
    this.fault = () => null;
  },
};

const boundary = 'test-boundary';

/** Takes what React Native's does: a file named by its address. */
export class FormDataOnNode {
  append(field, { uri, name, type }) {
    const head = `--${boundary}\r\nContent-Disposition: form-data; name="${field}"; filename="${name}"\r\nContent-Type: ${type}\r\n\r\n`;
    const file = Buffer.from(uri.split(',')[1], 'base64');
    this.bytes = Buffer.concat([Buffer.from(head), file, Buffer.from(`\r\n--${boundary}--\r\n`)]);
  }
}

/** As much of XMLHttpRequest as axios uses, making real requests. */
export class XMLHttpRequestOnNode {
  headers = {};
  onloadend = null;
  upload = new EventTarget();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value === 'multipart/form-data' ? `${value}; boundary=${boundary}` : value;
  }

  getAllResponseHeaders() {
    return '';
  }

  /** As each platform's networking does it. */
  timeOut() {
    if (Platform.OS === 'ios') return this.ontimeout();
    this.responseText = 'timeout';
    this.onerror();
  }

  send(body) {
    const name = `${this.method} ${new URL(this.url).pathname}`;
    line.requests.push(name);
    const fault = line.fault(name);
    if (fault === 'before') return setImmediate(() => this.onerror());
    if (fault === 'timeout') return setImmediate(() => this.timeOut());
    if (fault === 'hang') return;

    line.underWay += 1;
    request(
      this.url,
      { method: this.method, headers: this.headers, agent: false },
      async (response) => {
        this.responseText = Buffer.concat(await response.toArray()).toString();
        this.status = response.statusCode;
        return fault === 'after' ? this.onerror() : this.onloadend();
      },
    )
      .on('close', () => (line.underWay -= 1))
      .on('error', () => this.onerror())
      .end(body?.bytes ?? body ?? undefined);
  }
}
