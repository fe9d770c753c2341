import { type AxiosRequestConfig, create as createAxios } from 'axios';

import { getSession, setSession } from '@/stores/sessionStore';
import { useSettingsStore } from '@/stores/settingsStore';

import { getErrorStatus } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;

type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

type RequestOptions<Operation> = Operation extends { parameters: infer Parameters; requestBody?: infer Body }
  ? Omit<Parameters, 'header' | 'cookie'> & { body?: JsonBody<NonNullable<Body>>; signal?: AbortSignal }
  : never;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
}

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function getAbsoluteUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getAuthorizationHeaders(): Record<string, string> {
  const session = getSession();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const token = getSession()?.token;
  const headers = {
    ...config.headers,
    ...getAuthorizationHeaders(),
    'Accept-Language': useSettingsStore.getState().language,
  };
  try {
    return (await httpClient.request<Body>({ ...config, headers })).data;
  } catch (error) {
    // A late 401 for an earlier token must not end the current session.
    if (getErrorStatus(error) === 401 && token === getSession()?.token) setSession(null);
    throw error;
  }
}

/** Calls one operation of the server's OpenAPI file, with its parameter, body and response types. */
export function callApi<M extends Method, P extends PathWith<M>>(
  method: M,
  pathTemplate: P,
  options?: RequestOptions<paths[P][M]>,
): Promise<ResponseBody<paths[P][M]>> {
  const { path = {}, query, body, signal } = (options ?? {}) as UntypedOptions;
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return sendRequest({ method, url, params: query, data: body, signal });
}

/** Posts a multipart body. An upload has no total time limit; it is aborted only when its progress stalls for `stallTimeoutMs`. */
export async function uploadFormData<P extends PathWith<'post'>>(
  path: P,
  formData: FormData,
  stallTimeoutMs = REQUEST_TIMEOUT_MS,
): Promise<ResponseBody<paths[P]['post']>> {
  const controller = new AbortController();
  const startStallTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), stallTimeoutMs);
  let stallTimer = startStallTimer();
  let isSettled = false;
  try {
    return await sendRequest({
      method: 'post',
      url: path,
      data: formData,
      // Android's networking rejects a form part under axios's default URL-encoded content type.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: () => {
        // axios throttles these events, so the last one can follow the response.
        if (isSettled) return;
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
      },
    });
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
}
