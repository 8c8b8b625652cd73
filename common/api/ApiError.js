/**
 * A failed request. `code` is the server's error code, or `network`, `timeout` or
 * `unknown` when no error body arrived. `status` is undefined without a response.
 */
export class ApiError extends Error {
  constructor({ code, message, status, fields }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  /** True when the request itself was not judged, so that repeating it unchanged may succeed. */
  get isTransient() {
    return this.status === undefined || [401, 408, 429].includes(this.status) || this.status >= 500;
  }
}
