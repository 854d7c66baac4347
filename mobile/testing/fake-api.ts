import { SERVER_TIME_HEADER } from '@mba/domain/api/endpoint';
import { onlineManager } from '@tanstack/react-query';
import { http } from '@/src/services/api';

class Refusal {
  constructor(
    readonly status,
    readonly data,
  ) {}
}

/** A reply with an error status. */
export const refusal = (status, message) => new Refusal(status, { message });

let routes = [];
let requests = [];
let reachable = true;
let clockAheadMs = 0;

const patternOf = ({ path }) => new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

function asSeenBy(endpoint, config) {
  const match = endpoint.method === config.method.toUpperCase() && patternOf(endpoint).exec(config.url);
  if (!match) return undefined;
  return {
    params: { ...match.groups },
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.replace('Bearer ', ''),
  };
}

async function answer(config) {
  const route = routes.find(({ endpoint }) => asSeenBy(endpoint, config));
  if (!route) return refusal(404, `No fake reply for ${config.method.toUpperCase()} ${config.url}.`);
  const request = asSeenBy(route.endpoint, config);
  const body = route.endpoint.body?.safeParse(request.body);
  if (body?.error) return refusal(400, body.error.issues[0].message);
  return typeof route.reply === 'function' ? route.reply(request) : route.reply;
}

async function adapter(config) {
  if (!reachable) throw new Error('Network Error');
  requests.push(config);
  const reply = await answer(config);
  const { status, data } = reply instanceof Refusal ? reply : { status: 200, data: reply };
  return { status, data, config, headers: { [SERVER_TIME_HEADER]: String(Date.now() + clockAheadMs) } };
}

/** Stands in for the server underneath axios, so that the real `call` runs and checks each reply. */
export const fakeApi = {
  /** `reply` is a value, a `refusal`, or a function of `{params, query, body, token}`. Throwing loses the reply. */
  on(endpoint, reply) {
    routes.unshift({ endpoint, reply });
  },
  calls: (endpoint) => requests.map((config) => asSeenBy(endpoint, config)).filter(Boolean),
  setOnline(online) {
    reachable = online;
    onlineManager.setOnline(online);
  },
  setClockAhead(ms) {
    clockAheadMs = ms;
  },
  reset() {
    routes = [];
    requests = [];
    clockAheadMs = 0;
    http.defaults.adapter = adapter;
    fakeApi.setOnline(true);
  },
};
