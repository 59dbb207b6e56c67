// The emulators close a connection after 5 s without a request. A render that
// transforms its modules blocks the event loop for longer, and `fetch` would
// send the next request on a connection whose end it has not seen yet.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};
