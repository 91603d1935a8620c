import type { Locale } from '@yedina/contract/locale';
import { create as createAxios, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { toCallFailure, type CallFailure } from './call-failure';

/** Each call checks its answer against a schema of the contract, and rejects with a `CallFailure`. */
export interface Api {
  url: string;
  get<Answer>(schema: z.ZodType<Answer>, path: string, query?: object): Promise<Answer>;
  post<Answer>(
    schema: z.ZodType<Answer>,
    path: string,
    body?: object,
    idempotencyKey?: string,
  ): Promise<Answer>;
  send<Answer>(schema: z.ZodType<Answer>, request: AxiosRequestConfig): Promise<Answer>;
}

export const noAnswer = z.unknown().transform((): void => undefined);

interface ApiSettings {
  url: string;
  token(): string | null;
  locale(): Locale;
  onFailure(failure: CallFailure, tokenSent: string | null): void;
}

export function createApi(settings: ApiSettings): Api {
  const client = createAxios({
    baseURL: settings.url,
    timeout: 15_000,
    transitional: { clarifyTimeoutError: true },
  });

  async function send<Answer>(
    schema: z.ZodType<Answer>,
    request: AxiosRequestConfig,
  ): Promise<Answer> {
    const token = settings.token();
    const headers = {
      'Accept-Language': settings.locale(),
      Authorization: token && `Bearer ${token}`,
      ...request.headers,
    };
    try {
      const response = await client.request<unknown>({ ...request, headers });
      return schema.parse(response.data);
    } catch (error) {
      const failure = toCallFailure(error);
      settings.onFailure(failure, token);
      throw failure;
    }
  }

  return {
    url: settings.url,
    get: (schema, url, params) => send(schema, { url, params }),
    post: (schema, url, data = {}, idempotencyKey) =>
      send(schema, { method: 'post', url, data, headers: { 'Idempotency-Key': idempotencyKey } }),
    send,
  };
}
