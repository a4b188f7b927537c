import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../support/test-server.js';
import {
  CHURCH_ROW,
  type FileRow,
  MASS_ROW,
  setUpWorkspace,
} from './workspace.js';

const server = setUpTestServer();
const workspace = setUpWorkspace(server);

describe('a time of "6:30"', () => {
  it('is refused as ambiguous', async () => {
    const { errors } = await workspace.importRows([
      { ...MASS_ROW, Time: '6:30' },
    ]);

    expect(errors).toMatchObject([
      { code: 'ambiguous_time', row: 2, value: '6:30' },
    ]);
  });

  it('is morning, with a warning, in a file on the 24-hour clock', async () => {
    const report = await workspace.importRows([
      { ...MASS_ROW, Time: '6:30' },
      { ...MASS_ROW, Time: '18:00' },
    ]);

    expect(report).toMatchObject({
      isApplied: true,
      warnings: [{ code: 'assumed_morning', row: 2 }],
    });
  });
});

it.each<[code: string, column: string, rows: FileRow[]]>([
  ['name_required', 'Name', [{ ...CHURCH_ROW, Name: '' }]],
  ['too_long', 'Name', [{ ...CHURCH_ROW, Name: 'x'.repeat(161) }]],
  [
    'position_required',
    'Latitude',
    [{ Name: 'Saint Elias', Town: 'Atlantis' }],
  ],
  ['required', 'Longitude', [{ ...CHURCH_ROW, Longitude: '' }]],
  ['required', 'Time', [{ ...MASS_ROW, Time: '' }]],
  [
    'required',
    'Every year until',
    [{ ...MASS_ROW, 'Every year from': '1 Oct' }],
  ],
  [
    'invalid_yearly_day',
    'Every year from',
    [
      {
        ...MASS_ROW,
        'Every year from': 'Easter +200',
        'Every year until': '1 Oct',
      },
    ],
  ],
  [
    'invalid_day_of_month',
    'Day of month',
    [{ ...MASS_ROW, 'Day of month': '32' }],
  ],
  ['invalid_duration', 'Duration', [{ ...MASS_ROW, Duration: '1' }]],
  [
    'invalid_website',
    'Website',
    [{ ...CHURCH_ROW, Website: 'ftp://example.org' }],
  ],
  [
    'end_before_start',
    'Valid until',
    [{ ...MASS_ROW, 'Valid from': '2027-05-01', 'Valid until': '2027-04-01' }],
  ],
  ['unknown_grouping', 'Grouping', [{ ...CHURCH_ROW, Grouping: 'Paris' }]],
  ['duplicate_time', 'Time', [MASS_ROW, MASS_ROW]],
  [
    'conflicting_value',
    'Latitude',
    [MASS_ROW, { ...CHURCH_ROW, Latitude: '34.56' }],
  ],
])('reports %s in column %s', async (code, column, rows) => {
  const { errors } = await workspace.importRows(rows);

  expect(errors).toMatchObject([{ code, column }]);
});
