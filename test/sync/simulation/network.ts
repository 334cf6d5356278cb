import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { createNetworkError } from '../syncDevice';

interface PendingRequest {
  config: InternalAxiosRequestConfig;
  reply?: Promise<AxiosResponse>;
  resolve(reply: Promise<AxiosResponse>): void;
}

/** One device's connection. A request stays in flight until a step moves it, so other steps interleave with it. */
export function createNetwork(server: AxiosAdapter) {
  let pendingRequest: PendingRequest | undefined;
  let delayedConfig: InternalAxiosRequestConfig | undefined;

  const adapter: AxiosAdapter = config =>
    new Promise(resolve => {
      pendingRequest = { config, resolve };
    });

  /** The device stops waiting. A request that the server has not handled may still reach it later. */
  function abandonRequest() {
    const request = pendingRequest;
    pendingRequest = undefined;
    delayedConfig = request && !request.reply ? request.config : delayedConfig;
    return request;
  }

  return {
    adapter,
    abandonRequest,
    hasPendingRequest: () => pendingRequest !== undefined,

    /** Delivers the request to the server, or its reply to the device. */
    async advanceRequest() {
      if (pendingRequest?.reply) {
        pendingRequest.resolve(pendingRequest.reply);
        pendingRequest = undefined;
      } else if (pendingRequest) {
        pendingRequest.reply = server(pendingRequest.config);
        await Promise.allSettled([pendingRequest.reply]);
      }
    },

    /** Loses the request, or its reply if the server has handled it. */
    failRequest: () => abandonRequest()?.resolve(Promise.reject(createNetworkError())),

    async deliverDelayedRequest() {
      await Promise.allSettled([delayedConfig && server(delayedConfig)]);
      delayedConfig = undefined;
    },
  };
}
