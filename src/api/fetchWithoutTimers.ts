/**
 * A `fetch` for text bodies. React Native's own settles inside `setTimeout`,
 * and Android suspends timers while the app is in the background, so a
 * background refresh would wait for its response until the app is opened.
 */
export async function fetchWithoutTimers(request: Request): Promise<Response> {
  const body = await request.text();
  const abortError = new Error(`${request.method} request was aborted`);
  if (request.signal?.aborted) {
    throw abortError;
  }
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.onload = () =>
      resolve(new Response(xhr.responseText || null, { status: xhr.status }));
    xhr.onerror = () => reject(new Error('Network request failed'));
    xhr.ontimeout = () => reject(new Error('Network request timed out'));
    xhr.onabort = () => reject(abortError);
    request.signal?.addEventListener('abort', () => xhr.abort());

    xhr.open(request.method, request.url);
    request.headers.forEach((value: string, name: string) =>
      xhr.setRequestHeader(name, value),
    );
    xhr.send(body || null);
  });
}
