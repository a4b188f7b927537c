import { getBuiltInPlaces } from '@naqous/domain';
import { describe, expect, it } from 'vitest';
import { createEdgeCosts, createRouters } from './support/create-routers.js';
import { createRandomEdgeCosts } from './support/random-edge-costs.js';
import { buildLebanonNetwork } from './support/real-data.js';

const BEIRUT = { lat: 33.8938, lon: 35.5018 };
const ZAHLE = { lat: 33.8463, lon: 35.902 };
const SAIDA = { lat: 33.5606, lon: 35.3758 };
const ANTELIAS = { lat: 33.9153, lon: 35.589 };
const JOUNIEH = { lat: 33.9808, lon: 35.6178 };

const network = await buildLebanonNetwork();

describe('the roads of Lebanon', () => {
  it.each([
    ['Zahle', 52, 62, ZAHLE],
    ['Saida', 42, 50, SAIDA],
  ])(
    'lead from Beirut to %s in %i to %i km at every hour',
    (_name, minKm, maxKm, destination) => {
      const distancesKm = Array.from({ length: 24 }, (_, hour) => {
        const edgeCosts = createEdgeCosts(network, {
          timeSlot: { dayType: 'weekday', hour },
        });
        const [route] = createRouters(network, edgeCosts).findRoutes(BEIRUT, [
          destination,
        ]);
        return (route?.distanceM ?? 0) / 1000;
      });

      expect(Math.min(...distancesKm)).toBeGreaterThanOrEqual(minKm);
      expect(Math.max(...distancesKm)).toBeLessThanOrEqual(maxKm);
    },
  );

  it('take 1.5 times as long from Antelias to Jounieh at 17:00 as at 03:00', () => {
    const [nightS, rushHourS] = [3, 17].map(hour => {
      const edgeCosts = createEdgeCosts(network, {
        timeSlot: { dayType: 'weekday', hour },
      });
      return (
        createRouters(network, edgeCosts).findRoutes(ANTELIAS, [JOUNIEH])[0]
          ?.durationS ?? NaN
      );
    });

    expect(rushHourS / nightS).toBeGreaterThanOrEqual(1.5);
  });

  it("give Dijkstra's durations between all towns under random speeds", () => {
    const towns = getBuiltInPlaces();
    const { findRoutes, findOracleRoutes } = createRouters(
      network,
      createRandomEdgeCosts(network, 1),
    );

    for (const origin of towns) {
      expect(findRoutes(origin, towns).map(route => route?.durationS)).toEqual(
        findOracleRoutes(origin, towns).map(route => route?.durationS),
      );
    }
  });
});
