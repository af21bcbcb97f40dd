/** @typedef {'offline' | 'server' | 'expired' | 'rateLimited' | 'notFound' | 'rejected'} ApiErrorKind */

const KINDS_BY_STATUS = { 401: 'expired', 404: 'notFound', 429: 'rateLimited' };
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function getErrorKind({ response, code }) {
    if (!response) {
        return TIMEOUT_CODES.includes(code) ? 'server' : 'offline';
    }
    return KINDS_BY_STATUS[response.status] ?? (response.status >= 500 ? 'server' : 'rejected');
}

/** A failed request. It omits the request's headers, so it cannot carry the session token into a log. */
export class ApiError extends Error {
    /** @param {Partial<import('axios').AxiosError>} axiosError */
    constructor(axiosError) {
        super(axiosError.response?.data?.detail ?? axiosError.message);
        this.name = 'ApiError';
        /** @type {ApiErrorKind} A timeout counts as a server error. */
        this.kind = getErrorKind(axiosError);
        /** @type {string | undefined} The server's stable problem code. */
        this.code = axiosError.response?.data?.code;
        /** @type {number | undefined} */
        this.status = axiosError.response?.status;
    }
}
