import type { LoggerService, ModuleMetadata } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { afterAll, beforeAll } from 'vitest';
import type { Actor } from '../../src/access/actor.js';
import { SessionsRepository } from '../../src/access/sessions.repository.js';
import { AppModule } from '../../src/app.module.js';
import {
  type Database,
  DatabaseService,
} from '../../src/database/database.service.js';
import { createApp } from '../../src/http/create-app.js';
import type { Environment } from '../../src/settings/parse-environment.js';
import { Settings } from '../../src/settings/settings.js';
import { createTestEnvironment } from './environment.js';
import { insertStaffUser, type StaffUserOptions } from './fixtures.js';
import { Mailbox } from './mailbox.js';
import { createTestDatabase, type TestDatabase } from './test-database.js';

export type ApiClient = ReturnType<typeof supertest.agent>;

interface TestServerOptions {
  /** Overrides settings. With DATABASE_URL, no database is created or dropped. */
  environment?: Environment;
  /** Modules to load in addition to those of `AppModule`. */
  imports?: ModuleMetadata['imports'];
}

/** The whole API on a loopback port, with its own database and SMTP server. */
export class TestServer {
  readonly mailbox = new Mailbox();
  readonly logLines: string[] = [];
  app!: NestFastifyApplication;
  db!: Database;
  databaseUrl!: string;
  url!: string;
  private ownDatabase?: TestDatabase;

  async start({
    environment: overrides,
    imports = [],
  }: TestServerOptions = {}): Promise<this> {
    this.databaseUrl = overrides?.DATABASE_URL ?? (await this.createDatabase());
    await this.mailbox.start();
    const environment = {
      ...createTestEnvironment(this.databaseUrl, this.mailbox.url),
      ...overrides,
    };
    const rootModule = AppModule.register(environment);
    rootModule.imports?.push(...imports);
    this.app = await createApp(
      rootModule,
      new Settings(environment),
      this.createLogger(),
    );
    await this.app.listen(0, '127.0.0.1');
    this.url = await this.app.getUrl();
    this.db = this.app.get(DatabaseService).db;
    return this;
  }

  async stop(): Promise<void> {
    await this.app?.close();
    await this.mailbox.stop();
    await this.ownDatabase?.drop();
  }

  /** A client with no token. */
  get visitor(): ApiClient {
    return supertest.agent(this.url);
  }

  /** Inserts an active staff user with a session; an admin by default. */
  async signIn(
    options: StaffUserOptions = {},
  ): Promise<{ api: ApiClient; actor: Actor; token: string }> {
    const actor = await insertStaffUser(this.db, options);
    const { token } = await this.app
      .get(SessionsRepository)
      .createSession(this.db, actor.id);
    return { api: this.visitor.auth(token, { type: 'bearer' }), actor, token };
  }

  private async createDatabase(): Promise<string> {
    this.ownDatabase = await createTestDatabase();
    return this.ownDatabase.url;
  }

  private createLogger(): LoggerService {
    const record = (...values: unknown[]) =>
      this.logLines.push(JSON.stringify(values));
    return {
      log: record,
      warn: record,
      error: record,
      debug: record,
      verbose: record,
    };
  }
}

/** Starts one server for the enclosing file or `describe` block. */
export function setUpTestServer(options?: TestServerOptions): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start(options);
  });
  afterAll(() => server.stop());
  return server;
}
