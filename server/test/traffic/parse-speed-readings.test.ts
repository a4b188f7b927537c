import { describe, expect, it } from 'vitest';
import { parseSpeedReadings } from '../../src/traffic/typical/parse-speed-readings.js';

const HEADER = 'Date,Time,Velocity,OSM ID';
const parseText = (text: string) => parseSpeedReadings(Buffer.from(text));

describe('parseSpeedReadings', () => {
  it.each([
    ['plain', `${HEADER}\n2017-03-04,17:09:40,51.5,way/212\n`],
    [
      'with a byte order mark and CRLF',
      `\uFEFF${HEADER}\r\n2017-03-04,17:09:40,51.5,way/212\r\n`,
    ],
    [
      'with semicolons and decimal commas',
      'Date;Time;Velocity;OSM ID\n2017-03-04;17:09:40;51,5;way/212',
    ],
    [
      'with tabs',
      'Date\tTime\tVelocity\tOSM ID\n2017-03-04\t17:09:40\t51.5\tway/212',
    ],
    [
      'with a title and empty rows',
      `Fleet export\n\n${HEADER}\n,,,\n2017-03-04,17:09:40,51.5,way/212\n\n`,
    ],
    [
      'with other columns and names',
      'way_id,"Lon,\tLat",SPEED (km/h),time,date\n212,"35.6,33.9",51.5,17:09,2017/3/4',
    ],
    ['with a 12-hour clock', `${HEADER}\n2017-03-04,5:09:40 PM,51.5,way/212`],
    ['with Arabic-Indic digits', `${HEADER}\n٢٠١٧-٠٣-٠٤,١٧:٠٩,٥١٫٥,٢١٢`],
    ['with an exponent', `${HEADER}\n2017-03-04,17:09:40,5.15E+01,way/212`],
  ])('reads a file %s', (_form, text) => {
    expect(parseText(text)).toEqual([
      {
        wayId: 212,
        date: '2017-03-04',
        timeSlot: { dayType: 'saturday', hour: 17 },
        speedKmh: 51.5,
      },
    ]);
  });

  it.each([
    [
      '04/03/2017,17:09,51,212',
      'Line 2, column "Date": "04/03/2017" is not a date as YYYY-MM-DD',
    ],
    ['2017-02-30,17:09,51,212', 'Line 2, column "Date"'],
    ['2017-03-04,25:00,51,212', 'Line 2, column "Time"'],
    ['2017-03-04,17:09,,212', 'Line 2, column "Velocity"'],
    ['2017-03-04,17:09,51,2.12E+08', 'Line 2, column "OSM ID"'],
    ['2017-03-04,17:09,51,5,212', 'Line 2 has 5 cells'],
  ])('names the fault in the row %s', (row, message) => {
    expect(() => parseText(`${HEADER}\n${row}`)).toThrow(message);
  });

  it('names the required columns when the header lacks one', () => {
    expect(() => parseText('Date,Time,Velocity\n2017-03-04,17:09,51')).toThrow(
      'Date, Time, Velocity and OSM ID',
    );
  });
});
