import type { SampleChurch } from '../sampleChurch';
import { createSampleContacts } from '../sampleContacts';
import { createSampleRules } from '../sampleRules';
import { createSampleEvents, createSampleExceptions } from '../sampleWeek';

const SUNDAY = '2027-01-17';

function createChurches(denominationCode: string): SampleChurch[] {
  return Array.from({ length: 200 }, (_, index) => ({
    id: `church-${index}`,
    sourceKey: `osm:node/${index}`,
    denominationCode,
    groupingKind: 'diocese',
  }));
}

const churches = createChurches('maronite');

describe('createSampleRules', () => {
  it('gives most churches a timetable, but not all', () => {
    const { length } = churches.filter(
      church => createSampleRules(church).length > 0,
    );

    expect(length).toBeGreaterThan(170);
    expect(length).toBeLessThan(200);
  });

  it('includes seasonal rules', () => {
    expect(churches.flatMap(createSampleRules).some(rule => rule.season)).toBe(
      true,
    );
  });

  it('gives an Orthodox church no rosary', () => {
    const rules = createChurches('greek-orthodox').flatMap(createSampleRules);

    expect(rules.map(rule => rule.eventType)).not.toContain('rosary');
  });
});

describe('samples of a week', () => {
  it('dates every event within that week', () => {
    const events = churches.flatMap(church =>
      createSampleEvents(church, SUNDAY),
    );

    expect(new Set(events.map(event => event.date))).toEqual(
      new Set(['2027-01-13', '2027-01-15', '2027-01-16']),
    );
  });

  it('cancels some Sunday masses and moves others by 30 minutes', () => {
    const rule = { id: 'rule', startTime: '09:30' };

    const exceptions = churches.flatMap(church =>
      createSampleExceptions(church, SUNDAY, rule),
    );

    expect(exceptions).toEqual(
      expect.arrayContaining([
        { ruleId: 'rule', date: SUNDAY, action: 'cancel' },
        { ruleId: 'rule', date: SUNDAY, action: 'move', newStartTime: '10:00' },
      ]),
    );
  });
});

describe('createSampleContacts', () => {
  it('uses only unassignable numbers and a reserved domain', () => {
    const values = churches.flatMap(church =>
      Object.values(createSampleContacts(church)),
    );

    const reachableValues = values.filter(
      value => value && !/^\+9611000\d{3}$|[@/]example\.org\b/.test(value),
    );

    expect(reachableValues).toEqual([]);
  });
});
