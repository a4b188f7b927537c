import { MAX_SPREADSHEET_BYTES } from '@naqous/domain';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { writeXlsx } from '../../src/spreadsheets/files/xlsx.js';
import { setUpTestServer } from '../support/test-server.js';
import { setUpWorkspace } from './workspace.js';

const server = setUpTestServer();
const workspace = setUpWorkspace(server);

const HEADER = 'Name,Latitude,Longitude,Days,Time';
const ROW = 'Saint Elias,33.56,35.37,Sun,18:30';
const TABLE = [HEADER.split(','), ROW.split(',')];
const EXPECTED_CHURCH = {
  nameEn: 'Saint Elias',
  lat: 33.56,
  lon: 35.37,
  rules: [{ weekdays: [7], startTime: '18:30' }],
};

describe('a CSV file', () => {
  it.each([
    ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    [
      'semicolons and decimal commas',
      'Name;Latitude;Longitude;Days;Time\nSaint Elias;33,56;35,37;Sun;18:30',
    ],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['title and empty rows', `Parishes, 2027\n\n${HEADER}\n,,,,\n${ROW}\n\n`],
    ['upper-case headers', `${HEADER.toUpperCase()}\n${ROW}`],
    ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
    [
      'padded cells',
      `${HEADER}\n "Saint\u00a0Elias" , 33.56 ,35.37,Sun,\u200f18:30`,
    ],
    [
      'Arabic headers and digits',
      'الاسم (إنكليزي),خط العرض,خط الطول,الأيام,الوقت\nSaint Elias,٣٣٫٥٦,٣٥٫٣٧,الأحد,٦:٣٠ م',
    ],
  ])('with %s gives the clean result', async (_name, text) => {
    await workspace.importFile(text);

    expect(await workspace.listChurches()).toMatchObject([EXPECTED_CHURCH]);
  });

  it('numbers rows as a spreadsheet program does', async () => {
    const { errors } = await workspace.importFile(
      `Title\n\n${HEADER},Note\n${ROW},"two\nlines"\n\nSaint Rita,40,35.4`,
    );

    expect(errors).toMatchObject([{ row: 6, columnLetter: 'B' }]);
  });

  it('warns of a column that it ignores', async () => {
    const { warnings } = await workspace.importFile(
      `${HEADER},Priest\n${ROW},Father Elie`,
    );

    expect(warnings).toMatchObject([
      { code: 'ignored_column', column: 'Priest' },
    ]);
  });
});

describe('a workbook', () => {
  it('gives the values of number, time and date cells', async () => {
    const header = [...HEADER.split(','), 'Phone', 'Valid from'];
    const time = { value: 18.5 / 24, format: 'h:mm' };
    const date = { value: 46_419, format: 'dd/mm/yyyy' };

    await workspace.importFile(
      await writeWorkbook([
        header,
        ['Saint Elias', 33.56, 35.37, 'Sun', time, 3_123_456, date],
      ]).toBuffer(),
    );

    expect(await workspace.listChurches()).toMatchObject([
      {
        phone: '+9613123456',
        rules: [{ startTime: '18:30', validFrom: '2027-02-01' }],
      },
    ]);
  });

  it('is read from the sheet that lists churches', async () => {
    await workspace.importFile(
      await writeXlsx(
        [
          { name: 'Cover', table: [['Diocese of Saida']] },
          { name: 'List', table: TABLE },
        ],
        'en',
      ),
    );

    expect(await workspace.listChurches()).toMatchObject([EXPECTED_CHURCH]);
  });
});

it.each<
  [
    name: string,
    code: string,
    createFile: () => Promise<Uint8Array> | Uint8Array | string,
  ]
>([
  ['Latin-1 text', 'not_utf8', () => Buffer.from(`${HEADER}\nÉlie`, 'latin1')],
  ['UTF-16 text', 'not_utf8', () => Buffer.from(`\ufeff${HEADER}`, 'utf16le')],
  ['an empty file', 'header_missing', () => ''],
  ['an unclosed quote', 'unbalanced_quotes', () => `${HEADER}\n"${ROW}`],
  [
    'an unquoted comma',
    'cell_without_header',
    () => `${HEADER}\nSaint Elias,33,56,35.37,Sun,18:30`,
  ],
  [
    'two name columns',
    'duplicate_column',
    () => `${HEADER},Church\n${ROW},Other`,
  ],
  [
    'a truncated workbook',
    'unreadable_workbook',
    () => Buffer.from('504b0304', 'hex'),
  ],
  [
    'a cell with a formula error',
    'formula_error',
    async () => {
      const table = [HEADER.split(','), ROW.split(',')];
      const parts = unzipSync(
        await writeXlsx([{ name: 'Churches', table }], 'en'),
      );
      const sheetName = 'xl/worksheets/sheet1.xml';
      const sheet = strFromU8(parts[sheetName]).replace(
        /<c r="D2".*?<\/c>/,
        '<c r="D2" t="e"><v>#N/A</v></c>',
      );
      return Buffer.from(zipSync({ ...parts, [sheetName]: strToU8(sheet) }));
    },
  ],
  [
    'two sheets of churches',
    'multiple_sheets',
    () =>
      writeXlsx(
        [
          { name: 'North', table: TABLE },
          { name: 'South', table: TABLE },
        ],
        'en',
      ),
  ],
  [
    'a file over the size limit',
    'file_too_large',
    () => new Uint8Array(MAX_SPREADSHEET_BYTES + 1),
  ],
  [
    'a workbook that inflates beyond the limit',
    'file_too_large',
    () =>
      zipSync(
        { 'xl/workbook.xml': new Uint8Array(201 * 1024 * 1024) },
        { level: 1 },
      ),
  ],
])('refuses %s with %s', async (_name, code, createFile) => {
  const { errors } = await workspace.importFile(await createFile());

  expect(errors).toMatchObject([{ code }]);
});
