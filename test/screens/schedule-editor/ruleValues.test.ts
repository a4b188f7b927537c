import fc from 'fast-check';
import { buildChurch } from '../../../dev/fake-server/builders';
import { ruleInputArbitrary } from '../../schedule/arbitraries';
import {
  toRuleFields,
  toRuleValues,
} from '../../../src/screens/schedule-editor/rule-form/ruleValues';

test('any stored rule passes through the form unchanged', () => {
  fc.assert(
    fc.property(ruleInputArbitrary('2027-06-12'), input => {
      const [rule] = buildChurch({ id: 'church', rules: [input] }).rules;
      const fields = toRuleFields(toRuleValues(rule, 'western'));
      const { id, churchId, version } = rule;
      expect({ ...fields, id, churchId, version }).toEqual(rule);
    }),
    { seed: 1, numRuns: 300 },
  );
});
