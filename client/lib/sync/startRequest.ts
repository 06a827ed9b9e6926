/**
 * For a request that runs while the database works, and is awaited afterwards. If the database
 * fails first, nothing awaits the request, and its rejection must not count as unhandled.
 */
export function startRequest<Reply>(send: () => Promise<Reply>): Promise<Reply> {
  const request = send();
  request.catch(() => undefined);
  return request;
}
