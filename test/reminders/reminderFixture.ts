import { buildChurch, type ChurchInput } from '../../dev/fake-server/builders';
import {
  createSimulator,
  type Simulator,
} from '../../dev/simulator/createSimulator';
import type { Exception } from '../../src/api/types';
import { resetSession } from '../../src/catalogue/syncSession';
import { syncCatalogue } from '../../src/catalogue/syncCatalogue';
import type { Unsubscribe } from '../../src/platform/device';
import { toBeirutInstant } from '../../src/schedule/beirutTime';
import { expandOccurrences } from '../../src/schedule/expandOccurrences';
import { startSettings } from '../../src/settings/startSettings';
import {
  createReminder,
  type ReminderRepeat,
} from '../../src/reminders/reminder';
import { addReminder } from '../../src/reminders/reminderStore';
import { startReminders } from '../../src/reminders/startReminders';
import { syncReminders } from '../../src/reminders/syncReminders';

export const SUNDAY = '2027-06-13';
const BASE_CHURCH = { id: 'church', nameEn: 'Saint George', rules: [{}] };

export interface ReminderFixture extends Simulator {
  /** Changes the church on the server, then syncs. */
  publish(changes?: Partial<ChurchInput>): Promise<void>;
  setTime(date: string, time: string): void;
  stopApp(): void;
}

let stopFunctions: Unsubscribe[] = [];

function stopApp(): void {
  stopFunctions.splice(0).forEach(stop => stop());
  resetSession();
}

afterEach(stopApp);

export function buildException(fields: Partial<Exception>): Exception {
  return {
    id: 'exception',
    ruleId: 'church-rule-1',
    date: SUNDAY,
    action: 'cancel',
    newStartTime: null,
    note: null,
    version: 1,
    ...fields,
  };
}

/**
 * On Saturday 12 June 2027 at 17:20, sets a reminder on the church's next
 * occurrence: by default the Sunday 10:00 mass.
 */
export async function setUpReminder(
  repeat: ReminderRepeat,
  churchFields: Partial<ChurchInput> = {},
): Promise<ReminderFixture> {
  const input = { ...BASE_CHURCH, ...churchFields };
  const simulator = createSimulator({
    catalogue: { churches: [input] },
    uses24HourClock: true,
  });
  const { services, standIns, fakeServer } = simulator;
  stopFunctions = [startSettings(services), startReminders(services)];
  await syncCatalogue(services);

  const church = buildChurch(input);
  const [occurrence] = expandOccurrences(church, services.clock.getNow());
  addReminder(createReminder(church, occurrence, repeat));
  await syncReminders(services);

  return {
    ...simulator,
    stopApp,
    async publish(changes) {
      fakeServer.catalogue.putChurch({ ...input, ...changes });
      await syncCatalogue(services);
      await syncReminders(services);
    },
    setTime(date, time) {
      standIns.clock.setNow(toBeirutInstant(date, time).toISOString());
      standIns.notifications.deliverDue();
    },
  };
}
