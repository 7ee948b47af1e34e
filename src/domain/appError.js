/** A failure with a stable `code`, which the screens translate. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {{ reason?: string, status?: number, details?: unknown, cause?: unknown }} [options]
   *   `reason` and `status` are those of the server's response.
   */
  constructor(code, { reason, status, details, cause } = {}) {
    super(reason ? `${code}: ${reason}` : code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.reason = reason;
    this.status = status;
    this.details = details;
  }
}
