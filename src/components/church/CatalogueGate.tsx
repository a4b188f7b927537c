import type { ReactNode } from 'react';
import type { LocalCatalogue } from '../../catalogue/catalogue';
import { useCatalogueStore } from '../../catalogue/catalogueStore';
import { CataloguePlaceholder } from './CataloguePlaceholder';

interface CatalogueGateProps {
  children(catalogue: LocalCatalogue): ReactNode;
}

/** Renders `children` once there is a catalogue, and until then why there is none. */
export function CatalogueGate({ children }: CatalogueGateProps): ReactNode {
  const catalogue = useCatalogueStore(state => state.catalogue);
  return catalogue ? children(catalogue) : <CataloguePlaceholder />;
}
