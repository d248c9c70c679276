import type { EndpointRequest, EndpointResponse } from '@sparegryde/domain/api/endpoint';
import {
  changeShoppingListEndpoint,
  pollShoppingListEndpoint,
} from '@sparegryde/domain/api/shopping';
import type { Clock } from '@sparegryde/domain/clock';
import type { StoredShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { mergeChanges } from '@sparegryde/domain/shopping/merge';
import type { FakeApi } from './fake-api';

type PollEndpoint = typeof pollShoppingListEndpoint;
type ChangeEndpoint = typeof changeShoppingListEndpoint;

/** One list in memory, changed by the server's own merge function. */
export interface ListServer {
  list: StoredShoppingList;
  handlePoll(request: EndpointRequest<PollEndpoint>): EndpointResponse<PollEndpoint>;
  handleChanges(
    request: EndpointRequest<ChangeEndpoint>,
    userId: string,
  ): EndpointResponse<ChangeEndpoint>;
  /** Answers the list endpoints of `api` as `userId`. */
  connect(api: FakeApi, userId: string): void;
}

export function createListServer(initialList: StoredShoppingList, clock: Clock): ListServer {
  const server: ListServer = {
    list: initialList,
    handlePoll({ weekId, revision }) {
      const isNew = weekId === server.list.weekId && revision !== server.list.revision;
      return { serverTime: clock.now(), list: isNew ? server.list : null };
    },
    handleChanges({ changes }, userId) {
      const { list, refusals } = mergeChanges(server.list, changes, userId, clock.now());
      server.list = list;
      return { serverTime: clock.now(), list, refusals };
    },
    connect(api, userId) {
      api.setHandler(pollShoppingListEndpoint, server.handlePoll);
      api.setHandler(changeShoppingListEndpoint, (request) =>
        server.handleChanges(request, userId),
      );
    },
  };
  return server;
}
