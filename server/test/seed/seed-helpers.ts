import { afterEach, beforeEach } from 'vitest';
import { ChurchImportModule } from '../../src/church-import/church-import.module.js';
import { type SeedReport, SeedService } from '../../src/seed/seed.service.js';
import { TestServer } from '../support/test-server.js';

/** Starts a server on an empty database for each test; the result returns it. */
export function setUpServerPerTest(): () => TestServer {
  let server: TestServer;
  beforeEach(async () => {
    server = new TestServer();
    await server.start({ imports: [ChurchImportModule] });
  });
  afterEach(() => server.stop());
  return () => server;
}

export function seedCatalogue(server: TestServer): Promise<SeedReport> {
  return server.app.get(SeedService).seedCatalogue();
}
