import axios from 'axios';
import qs from 'qs';

export const REQUEST_TIMEOUT_MS = 15000;
const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** A failed request. `status` is null when no response arrived. */
class ApiError extends Error {
  constructor({status = null, code, serverMessage = null, fields = {}}) {
    super(`API request failed with code ${code} and status ${status}`);
    this.status = status;
    this.code = code;
    this.serverMessage = serverMessage;
    this.fields = fields;
  }

  /** True when our server refused the request itself, so that repeating it cannot succeed. */
  get isRejection() {
    return (
      this.serverMessage !== null &&
      this.status < 500 &&
      this.status !== 401 &&
      !TRANSIENT_CLIENT_STATUSES.includes(this.status)
    );
  }
}

function toApiError({response, code}) {
  if (!response) {
    return new ApiError({
      code: code === axios.AxiosError.ECONNABORTED ? 'timeout' : 'unreachable',
    });
  }
  /** @type {import('./schema').HttpError | undefined} A proxy's error page has another shape. */
  const body = response.data;
  return new ApiError({
    status: response.status,
    code: body?.code ?? 'unreachable',
    serverMessage: body?.message,
    fields: body?.fields,
  });
}

/** A Wi-Fi login page answers any request with HTML and status 200. */
function rejectHtmlResponse(response) {
  if (
    String(response.headers['content-type']).startsWith('text/html') &&
    response.data
  ) {
    throw new ApiError({code: 'unreachable'});
  }
  return response;
}

export function createApiClient({apiUrl, httpAdapter, language, token}) {
  const client = axios.create({
    baseURL: `${apiUrl}/api/v1`,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: parameters =>
      qs.stringify(parameters, {arrayFormat: 'repeat'}),
    headers: {
      'Accept-Language': language,
      ...(token && {Authorization: `Bearer ${token}`}),
    },
  });
  client.interceptors.response.use(rejectHtmlResponse, error =>
    Promise.reject(toApiError(error)),
  );
  return client;
}

/** Returns the serialisable form of an error, as the store keeps it. */
export function toFailure(error) {
  return error instanceof ApiError
    ? {code: error.code, message: error.serverMessage}
    : {code: 'unexpected', message: null};
}
