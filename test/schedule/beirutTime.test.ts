import { listDates } from '@naqous/domain';
import packedData from 'moment-timezone/data/packed/latest.json';
import {
  setTimeZoneRules,
  toBeirutInstant,
} from '../../src/schedule/beirutTime';

const RULES_WITHOUT_SUMMER_TIME = 'Asia/Beirut|EET|-20|0||22e5';

afterEach(() => setTimeZoneRules(null));

function listNoonInstants(): Date[] {
  return listDates('2026-01-01', '2040-12-31').map(date =>
    toBeirutInstant(date, '12:00'),
  );
}

test('the bundled rules agree with moment-timezone’s data', () => {
  const bundledInstants = listNoonInstants();
  setTimeZoneRules(
    packedData.zones.find(zone => zone.startsWith('Asia/Beirut|')) ?? '',
  );
  expect(listNoonInstants()).toEqual(bundledInstants);
});

test('new rules change a conversion that was memoized', () => {
  toBeirutInstant('2027-07-04', '10:00');
  setTimeZoneRules(RULES_WITHOUT_SUMMER_TIME);
  expect(toBeirutInstant('2027-07-04', '10:00')).toEqual(
    new Date('2027-07-04T10:00:00+02:00'),
  );
});

test.each(['', 'Asia/Beirut|EET', 'Europe/Paris|CET|-10|0||11e6'])(
  'the malformed rules "%s" fall back to the bundled ones',
  packedRules => {
    setTimeZoneRules(packedRules);
    expect(toBeirutInstant('2027-07-04', '10:00')).toEqual(
      new Date('2027-07-04T10:00:00+03:00'),
    );
  },
);
