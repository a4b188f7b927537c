import { setTimeZoneRules } from '../schedule/beirutTime';
import { useCatalogueStore } from './catalogueStore';
import type { Replica } from './replica';
import type { SyncSession } from './syncSession';

export function publishReplica(
  session: SyncSession,
  replica: Replica,
  syncedAt: number,
): void {
  session.replica = replica;
  // Store subscribers expand schedules at once, so the zone rules come first.
  setTimeZoneRules(replica.timeZoneRules);
  useCatalogueStore.setState({ catalogue: replica.catalogue, syncedAt });
}
