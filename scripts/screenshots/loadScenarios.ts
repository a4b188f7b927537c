import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Names become `<file>/<name>`; `filters` select by substring, all for none. */
export function loadScenarios(filters: string[]): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(fileName => {
      const { scenarios } = require(path.join(SCENARIO_DIRECTORY, fileName));
      return (scenarios as Scenario[]).map(scenario => ({
        ...scenario,
        name: `${path.parse(fileName).name}/${scenario.name}`,
      }));
    })
    .filter(
      ({ name }) =>
        filters.length === 0 || filters.some(filter => name.includes(filter)),
    );
}
