import type { Scenario, ScenarioContext } from '../scenario';

const screen = { name: 'Search' } as const;

function typeQuery({ page }: ScenarioContext, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

function createSheetScenario(
  filter:
    'day' | 'prayer' | 'denomination' | 'grouping' | 'timeOfDay' | 'language',
): Scenario {
  return {
    name: `filter-${filter}`,
    options: { screen },
    run: ({ page, t }) =>
      page
        .getByRole('button', {
          name: t(`search.filters.${filter}`),
          exact: true,
        })
        .click(),
  };
}

export const scenarios: Scenario[] = [
  { name: 'browse', options: { screen } },
  { name: 'browse-whole', options: { screen }, height: 1500 },
  {
    name: 'results',
    options: { screen },
    run: context => typeQuery(context, 'saint'),
  },
  {
    name: 'order',
    options: { screen },
    run: ({ page }) => page.getByRole('button', { name: /Jesuits/ }).click(),
  },
  {
    name: 'default-types',
    options: { screen, settings: { defaultTypes: ['rosary', 'vespers'] } },
    run: context => typeQuery(context, 'sarba'),
  },
  {
    name: 'no-match',
    options: { screen },
    run: context => typeQuery(context, 'Notre-Dame de Paris'),
  },
  {
    name: 'no-match-filtered',
    options: { screen, settings: { defaultTypes: ['confession'] } },
    run: context => typeQuery(context, 'michael zouk'),
  },
  {
    name: 'offline',
    options: { screen, permission: 'denied' },
    async run(context) {
      await typeQuery(context, 'george');
      await context.app.setConnected(false);
    },
  },
  { name: 'loading', options: { screen, switches: { delayMs: 7000 } } },
  { name: 'first-launch-offline', options: { screen, isConnected: false } },
  ...(
    [
      'day',
      'prayer',
      'denomination',
      'grouping',
      'timeOfDay',
      'language',
    ] as const
  ).map(createSheetScenario),
];
