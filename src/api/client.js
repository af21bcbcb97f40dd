import axios from 'axios';
import axiosRetry from 'axios-retry';
import { createContext, useContext } from 'react';
import { ApiError } from 'api/errors';
import { expireSession, useSessionStore } from 'stores/session';

const TIMEOUT_MS = 15_000;
const RATE_LIMIT_DELAYS_MS = [1000, 2000, 4000];
const BEARER_PREFIX = 'Bearer ';

/**
 * Creates the axios client for the Ninefold server. It sends the session token unless a request sets its own
 * Authorization header, retries a 429 three times, marks the session as expired on a 401, and rejects with ApiError.
 *
 * @param {string} apiUrl
 */
export function createApiClient(apiUrl) {
    const client = axios.create({ baseURL: apiUrl, timeout: TIMEOUT_MS });

    client.interceptors.request.use((config) => {
        const { session } = useSessionStore.getState();
        if (session && !config.headers.has('Authorization')) {
            config.headers.set('Authorization', BEARER_PREFIX + session.accessToken);
        }
        return config;
    });

    axiosRetry(client, {
        retries: RATE_LIMIT_DELAYS_MS.length,
        retryCondition: (error) => error.response?.status === 429,
        retryDelay: (retryCount) => RATE_LIMIT_DELAYS_MS[retryCount - 1],
        shouldResetTimeout: true
    });

    client.interceptors.response.use(rejectNonJsonBody, (error) => {
        // The error of a retried request has already been converted.
        if (!axios.isAxiosError(error) || axios.isCancel(error)) {
            throw error;
        }
        const authorization = error.config?.headers.get('Authorization');
        if (error.response?.status === 401 && authorization) {
            expireSession(authorization.slice(BEARER_PREFIX.length));
        }
        throw new ApiError(error);
    });

    return client;
}

/** A proxy or a Wi-Fi login page can answer 200 with HTML, which must not replace cached data. */
function rejectNonJsonBody(response) {
    if (typeof response.data === 'string' && response.data !== '') {
        throw new ApiError({ message: `The response of ${response.config.url} is not JSON` });
    }
    return response;
}

export const ApiClientContext = createContext(null);

/** @returns {import('axios').AxiosInstance} */
export function useApi() {
    return useContext(ApiClientContext);
}
