import axios, { isAxiosError, isCancel, type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';
import { FlyerSourceError } from '../flyer-row';
import { MAX_FILE_BYTES } from '../tables/table';

export const USER_AGENT = 'Sparegryde/1.0 (weekly flyer import for a meal planner)';

export interface DownloadOptions {
  requestTimeoutMs: number;
  /** Bounds all of a chain's requests together, with their retries. */
  totalTimeoutMs: number;
  maxRetryCount: number;
  /** Doubles with each retry. A longer `Retry-After` header takes precedence. */
  baseRetryDelayMs: number;
}

export const DEFAULT_DOWNLOAD_OPTIONS: DownloadOptions = {
  requestTimeoutMs: 15_000,
  totalTimeoutMs: 45_000,
  maxRetryCount: 3,
  baseRetryDelayMs: 500,
};

/** Returns the body at `url`, or throws `FlyerSourceError`. */
export type Download = (url: string) => Promise<Buffer>;

function isRetryable({ response, code }: AxiosError): boolean {
  return response ? response.status === 429 || response.status >= 500 : code === 'ECONNRESET';
}

function describeFailure(error: AxiosError): string {
  const status = error.response?.status;
  if (status === 401 || status === 403) {
    return `refused access with HTTP ${status}, so it was not asked again`;
  }
  if (isCancel(error) || error.code === 'ECONNABORTED') {
    return 'timed out';
  }
  return status && status >= 300 ? `answered HTTP ${status}` : `failed: ${error.message}`;
}

/** Creates the downloader for one chain. `totalTimeoutMs` counts from this call. */
export function createDownload(options: DownloadOptions): Download {
  const client = axios.create({
    headers: { 'User-Agent': USER_AGENT },
    responseType: 'arraybuffer',
    timeout: options.requestTimeoutMs,
    signal: AbortSignal.timeout(options.totalTimeoutMs),
    maxContentLength: MAX_FILE_BYTES,
    maxRedirects: 5,
  });
  axiosRetry(client, {
    retries: options.maxRetryCount,
    retryCondition: isRetryable,
    retryDelay: (retryCount, error) =>
      exponentialDelay(retryCount - 1, error, options.baseRetryDelayMs),
    shouldResetTimeout: true,
  });

  return async (url) => {
    try {
      return (await client.get<Buffer>(url)).data;
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error;
      }
      // The query and credentials are left out, because they can hold a feed's access key.
      const { origin, pathname } = new URL(url);
      throw new FlyerSourceError(`${origin}${pathname} ${describeFailure(error)}.`);
    }
  };
}
