import { beforeEach } from 'vitest';
import type { Actor } from '../../src/access/actor.js';
import { buildChurchBody } from './bodies.js';
import { insertGrouping } from './fixtures.js';
import type { ApiClient, TestServer } from './test-server.js';

/** The editor of a new grouping, with one published church in it. */
export class TestEditor {
  api!: ApiClient;
  actor!: Actor;
  groupingId!: string;
  churchId!: string;

  async signIn(server: TestServer): Promise<this> {
    this.groupingId = (await insertGrouping(server.db)).id;
    Object.assign(
      this,
      await server.signIn({ groupingIds: [this.groupingId] }),
    );
    this.churchId = await this.createChurch();
    return this;
  }

  createChurch(overrides: object = {}): Promise<string> {
    return this.create(
      '/churches',
      buildChurchBody(this.groupingId, overrides),
    );
  }

  /** Posts `body`, expects 201 and returns the record's id. */
  async create(path: string, body: { id: string }): Promise<string> {
    await this.api.post(path).send(body).expect(201);
    return body.id;
  }

  /** Saves the church as a form does: its current fields with `changes`. */
  async updateChurch(
    changes: object,
    id = this.churchId,
  ): Promise<Awaited<ReturnType<ApiClient['put']>>> {
    const { body: church } = await this.api.get(`/staff/churches/${id}`);
    return this.api.put(`/churches/${id}`).send({ ...church, ...changes });
  }
}

/** Gives each test its own editor, grouping and church. */
export function setUpEditor(server: TestServer): TestEditor {
  const editor = new TestEditor();
  beforeEach(async () => {
    await editor.signIn(server);
  });
  return editor;
}
