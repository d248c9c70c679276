import type { Endpoint } from '@sparegryde/domain/api/endpoint';
import {
  changeShoppingListEndpoint,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import type { ApiClient } from '../services/api/api-client';
import { AppError } from '../services/app-error';
import type { ListServer } from './list-server';

/** A request or a response on its way. */
interface Packet {
  deliver(): void;
  drop(): void;
}

export interface UnreliableNetwork {
  /** Packets stay here until the test delivers, repeats or drops them, in any order. */
  packets: Packet[];
  createApi(userId: string): ApiClient;
}

export function createUnreliableNetwork(server: ListServer): UnreliableNetwork {
  const packets: Packet[] = [];

  function handleRequest(endpoint: Endpoint, input: unknown, userId: string): unknown {
    const response =
      endpoint === pollShoppingListEndpoint
        ? server.handlePoll(pollShoppingListEndpoint.requestSchema.parse(input))
        : server.handleChanges(changeShoppingListEndpoint.requestSchema.parse(input), userId);
    return endpoint.responseSchema.parse(response);
  }

  function createApi(userId: string): ApiClient {
    return {
      call: (endpoint, input) =>
        new Promise((resolve, reject) => {
          const drop = (): void => reject(new AppError('timeout', 'The packet was dropped'));
          const deliverRequest = (): void => {
            const response = handleRequest(endpoint, input, userId);
            packets.push({ deliver: () => resolve(response as never), drop });
          };
          packets.push({ deliver: deliverRequest, drop });
        }),
    };
  }

  return { packets, createApi };
}
