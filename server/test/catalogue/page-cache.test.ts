import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { PageCache } from '../../src/catalogue/page-cache.js';

const OLD_PAGE = Buffer.from('old');
const NEW_PAGE = Buffer.from('new');

it('builds a page once while the head stays the same', async () => {
  const cache = new PageCache<Buffer>();
  await cache.getPage('cursor', 'head 1', async () => OLD_PAGE);

  expect(await cache.getPage('cursor', 'head 1', async () => NEW_PAGE)).toBe(
    OLD_PAGE,
  );
});

it('shares one new build among callers that saw writes during the running build', async () => {
  const cache = new PageCache<Buffer>();
  let finishBuild = (_page: Buffer) => {};
  cache.getPage(
    'cursor',
    'head 1',
    () => new Promise(resolve => (finishBuild = resolve)),
  );
  await setImmediate();
  const buildPage = vi.fn(async () => NEW_PAGE);

  const pages = ['head 2', 'head 3'].map(head =>
    cache.getPage('cursor', head, buildPage),
  );
  finishBuild(OLD_PAGE);

  expect(await Promise.all(pages)).toEqual([NEW_PAGE, NEW_PAGE]);
  expect(buildPage).toHaveBeenCalledOnce();
});

it('does not keep a failed build', async () => {
  const cache = new PageCache<Buffer>();
  await expect(
    cache.getPage('cursor', 'head 1', () =>
      Promise.reject(new Error('timeout')),
    ),
  ).rejects.toThrow();

  expect(await cache.getPage('cursor', 'head 1', async () => NEW_PAGE)).toBe(
    NEW_PAGE,
  );
});

it('keeps a page that is peeked at while many others are built', async () => {
  const cache = new PageCache<Buffer>();
  await cache.getPage('snapshot', 'head 1', async () => OLD_PAGE);

  for (let index = 0; index < 1000; index++) {
    await cache.peekPage('snapshot');
    await cache.getPage(`cursor ${index}`, 'head 1', async () => NEW_PAGE);
  }

  expect(await cache.peekPage('snapshot')).toBe(OLD_PAGE);
});
