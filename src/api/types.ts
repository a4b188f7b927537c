import type { components } from './schema';

export type Schemas = components['schemas'];

export type Catalogue = Schemas['Catalogue'];
export type Church = Schemas['Church'];
export type Closure = Schemas['Closure'];
export type Denomination = Schemas['Denomination'];
export type Exception = Schemas['Exception'];
export type Grouping = Schemas['Grouping'];
export type OneOffEvent = Schemas['OneOffEvent'];
export type Rule = Schemas['Rule'];
export type StaffChurch = Schemas['StaffChurch'];
export type StaffChurchSummary = Schemas['StaffChurchSummary'];
export type StaffUser = Schemas['StaffUser'];
