import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';

describe('GET /places without a generated gazetteer', () => {
  const server = setUpTestServer();
  const getPlaces = (q: string) => server.visitor.get('/places').query({ q });

  it('describes a town in both languages', async () => {
    const { body } = await getPlaces('Zahlé').expect(200);

    expect(body[0]).toEqual({
      name: 'Zahle',
      nameAr: 'زحلة',
      district: 'Zahle',
      districtAr: 'زحلة',
      region: 'Beqaa',
      regionAr: 'البقاع',
      lat: expect.closeTo(33.85, 2),
      lon: expect.closeTo(35.9, 2),
    });
  });

  it('lists the best match first', async () => {
    const { body } = await getPlaces('جبيل').expect(200);

    expect(body[0].name).toBe('Jbeil');
  });

  it.each(['', 'Marseille', '%_\\'])('returns no place for %j', async query => {
    await getPlaces(query).expect(200, []);
  });

  it('refuses a request without q', async () => {
    await server.visitor.get('/places').expect(400);
  });

  it('refuses a query of more than 200 characters', async () => {
    await getPlaces('a'.repeat(201)).expect(400);
  });
});
