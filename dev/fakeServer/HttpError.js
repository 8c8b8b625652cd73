/** Thrown by a route handler to answer with the API's error body. */
export class HttpError extends Error {
  constructor(status, code, message = code, fields = undefined) {
    super(message);
    this.status = status;
    this.body = { code, message, fields };
  }
}
