const MESSAGES = {
  timeout: 'This is taking too long. Please try again.',
  network: "We couldn't reach Wildweek. Check your connection and try again.",
  unexpected: 'Something went wrong on our side. Please try again.',
};

/** The error of every failed request. `message` is always fit to show to the user. */
export class ApiError extends Error {
  /** @param {import('axios').AxiosError} cause */
  constructor(cause) {
    const problem = cause.response?.data?.code ? cause.response.data : {};
    const code = problem.code ?? getTransportCode(cause);
    super(problem.detail ?? MESSAGES[code], { cause });
    this.name = 'ApiError';
    /** The HTTP status, or null if no response arrived. */
    this.status = cause.response?.status ?? null;
    /** The server's problem code, or `timeout`, `network` or `unexpected`. */
    this.code = code;
    /** Messages by request field. */
    this.fieldErrors = problem.errors ?? {};
    /** The whole problem document, for extension members such as `remainingCapacity`. */
    this.problem = problem;
  }
}

function getTransportCode(error) {
  if (error.response) return 'unexpected';
  return ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code) ? 'timeout' : 'network';
}
