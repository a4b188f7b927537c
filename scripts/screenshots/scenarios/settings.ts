import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'overview', options: { screen: { name: 'Settings' } } },
  { name: 'location-help', options: { screen: { name: 'LocationHelp' } } },
  { name: 'about', options: { screen: { name: 'About' } } },
];
