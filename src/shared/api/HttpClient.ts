import axios, { isAxiosError } from 'axios';
import type { LocalFile } from '@shared/device/Pickers';
import { isErrorBody, RequestError } from './RequestError';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** The input of a route whose request body is the bytes of a file. */
interface Upload {
  file: LocalFile;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Body<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer B } };
}
  ? { body: B }
  : Operation extends { requestBody: { content: object } }
    ? Upload
    : { body?: never };

type Input<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'> & Body<Operation>
  : never;

type Output<Operation> = Operation extends { responses: infer Responses }
  ? Responses[Exclude<keyof Responses, 'default'>] extends {
      content: { 'application/json': infer Result };
    }
    ? Result
    : undefined
  : never;

/** Calls a route of the OpenAPI contract. Rejects with a `RequestError`. */
export type HttpClient = <M extends Method, P extends PathWith<M>>(
  method: M,
  path: P,
  input: Input<paths[P][M]>,
) => Promise<Output<paths[P][M]>>;

interface UntypedInput extends Partial<Upload> {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function getRequestTimeoutMs(input: unknown): number {
  return (input as UntypedInput).file ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

export function createHttpClient(apiUrl: string, getAccessToken?: () => string): HttpClient {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return async (method, path, input) => {
    const { path: pathParameters = {}, query, body, file, onProgress } = input as UntypedInput;
    try {
      const response = await client.request<never>({
        method,
        url: expandPath(path, pathParameters),
        params: query,
        data: body,
        headers: {
          ...(getAccessToken && { Authorization: `Bearer ${getAccessToken()}` }),
          ...(file && { 'Content-Type': 'application/octet-stream' }),
        },
        ...(file && {
          // The default transform would serialize a phone's `file.body` as JSON.
          transformRequest: () => file.body,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        }),
      });
      return response.data;
    } catch (error) {
      throw convertHttpError(error, `${method} ${path}`);
    }
  };
}

function expandPath(template: string, parameters: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(parameters[name] ?? ''),
  );
}

function convertHttpError(error: unknown, route: string): unknown {
  if (!isAxiosError<unknown>(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new RequestError({
      code: isTimeout ? 'timeout' : 'network',
      message: `${route} received no response`,
    });
  }
  const { data, status } = error.response;
  // A body of another shape comes from a proxy or a captive portal, not from the backend.
  return new RequestError(
    isErrorBody(data)
      ? data
      : { code: 'unavailable', message: `${route} returned status ${status}` },
  );
}
