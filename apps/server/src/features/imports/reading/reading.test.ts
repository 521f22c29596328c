import {
  createWriteStream,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as fc from 'fast-check';
import iconv from 'iconv-lite';
import { afterAll, describe, expect, test } from 'vitest';
import yazl from 'yazl';
import { runCommand } from '../../../testing/server-process.ts';
import { parseMoment } from './dates.ts';
import { readFile } from './index.ts';

const { REFERENCE_DIR } = process.env;
const folder = mkdtempSync(join(tmpdir(), 'campus-reading-'));
afterAll(() => rmSync(folder, { recursive: true }));
let files = 0;
const saved = (content) => (writeFileSync(join(folder, `${++files}`), content), join(folder, `${files}`));
async function zipped(entries) {
  const [zip, path] = [new yazl.ZipFile(), saved('')];
  for (const [name, content] of Object.entries(entries)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(path));
  return path;
}
const read = (path, answers = {}) =>
  readFile(path, { timeZone: 'Asia/Seoul', ...answers }, Date.UTC(2027, 0, 1));
/** Readings as "type time value", in Seoul; or the question or refusal. */
const brief = (path, answers) =>
  read(path, answers).then(
    ({ measurements }) =>
      measurements
        .map(({ type, takenAt, value1, value2, minutes }) =>
          [
            type,
            new Date(takenAt + 9 * 3_600_000).toISOString().slice(5, 16),
            +(value1 ?? minutes).toFixed(1),
            value2,
          ]
            .filter(Boolean)
            .join(' '),
        )
        .sort(),
    (error) => error.question?.about ?? error.code,
  );

const CLEAN = ['bp 03-22T19:10 124 79', 'weight 03-22T19:10 70.4'];
const KOREAN = '날짜,체중,혈압,메모\r\n2025년 3월 22일 오후 7:10,70.4,124/79,저녁 먹고 나서 측정함\r\n';

test.each([
  [
    'a title, empty rows, semicolons and decimal commas',
    'My log;;\n\nDATE;Weight (KG);BP\n;;\n22.03.2025 19:10;70,4;124 / 79\n',
  ],
  [
    'month first with a twelve-hour time',
    'Date,Time,Weight,Systolic,Diastolic\n3/22/2025,7:10 PM,70.4 kg,124,79',
  ],
  ["Excel's day numbers", 'date\tweight_kg\tblood pressure\n45738.79861111\t70.4\t124/79\n'],
  ['Korean in UTF-8', `\uFEFF${KOREAN}`],
  ['numbers with an exponent', 'date;weight kg;sys;dia\n2025-03-22 19:10;7,04E+01;1.24E+02;7.9e+1\n'],
  ['Korean in UTF-16', iconv.encode(KOREAN.replaceAll(',', '\t'), 'utf16')],
])('%s reads like a clean file', async (_, content) => expect(await brief(saved(content))).toEqual(CLEAN));

test.each([
  ['windows-949', '똠양꿍'],
  ['windows-1252', 'café – 36°'],
  ['shift_jis', '朝食'],
  ['gbk', '早餐'],
])('a file in %s is asked about, and then keeps every letter', async (encoding, note) => {
  const path = saved(iconv.encode(`date,bp,note\n2025-03-22,124/79,${note}\n`, encoding));
  expect(await brief(path)).toBe('encoding');
  expect((await read(path, { encoding })).measurements).toMatchObject([{ note }]);
});

test.each([
  'Scan Glucose mg/dL,Mine,Record Type,Historic Glucose mg/dL,Device Timestamp\n,x,0,99,2025-03-22 07:00\n,x,6,,2025-03-22 08:00',
  'Gerät,Nr,Zeit,Typ,Verlauf mg/dL,Scan mg/dL,a,b,c,d,e,f,g,h,Streifen mg/dL,i\nL,1,22.03.2025 07:00,0,99,,,,,,,,,,,',
  'Glucose Value (mg/dL),Event Subtype,Timestamp,Event Type\n99,,2025-03-22T07:00,EGV.\n250,High,2025-03-22T08:00,Alert',
])('a glucose sensor’s export gives only its readings, however its columns lie (%#)', async (content) =>
  expect(await brief(saved(content))).toEqual(['glucose 03-22T07:00 99']),
);

describe('FHIR', () => {
  const weighing = (subject, value = 70.4, effectiveDateTime = '2025-03-22T19:10:00+09:00') => ({
    resource: {
      resourceType: 'Observation',
      code: { coding: [{ system: 'http://loinc.org', code: '29463-7' }] },
      valueQuantity: { value, code: 'kg' },
      subject,
      effectiveDateTime,
    },
  });
  const of = (reference) => weighing({ reference });
  const bundle = (...entry) => JSON.stringify({ resourceType: 'Bundle', entry });
  const patient = { fullUrl: 'urn:uuid:1f', resource: { resourceType: 'Patient', id: 'a' } };

  test.each([
    ['references', [of('Patient/a'), of('Patient/b')]],
    ['a patient and a reference', [patient, of('Patient/b')]],
    ['identifiers', ['1', '2'].map((value) => weighing({ identifier: { value } }))],
    ['names', ['A', 'B'].map((display) => weighing({ display }))],
  ])('two people are refused, told apart by %s', async (_, entries) =>
    expect(await brief(saved(bundle(...entries)))).toBe('several_people'),
  );

  test('one person may be referred to in several ways', async () => {
    const references = ['Patient/a', 'urn:uuid:1f', 'https://clinic.example/Patient/a/_history/2'];
    expect(await brief(saved(bundle(patient, ...references.map(of))))).toHaveLength(3);
  });

  test("two people's files are refused in a zip, but not two clinics' in Apple's export", async () => {
    const files = { 'a.json': bundle(of('Patient/a')), 'b.json': bundle(of('Patient/b')) };
    expect(await brief(await zipped(files))).toBe('several_people');
    expect(await brief(await zipped({ ...files, 'export.xml': '<HealthData></HealthData>' }))).toHaveLength(
      2,
    );
  });

  test('a number in quotes, a space before the time and an offset without its colon are read', async () =>
    expect(await brief(saved(bundle(weighing({}, '70.4', '2025-03-22 11:10:00+0100'))))).toEqual([CLEAN[1]]));
});

test('a time that cannot be read skips its row, and an empty one is noon', async () => {
  const { measurements, skipped } = await read(
    saved('date,time,bp\n2025-03-22,late,124/79\n2025-03-23,,120/80\n'),
  );
  expect(measurements).toMatchObject([{ value1: 120 }]);
  expect(skipped).toHaveLength(1);
});

test('a context in full-width letters is understood', async () => {
  const { measurements } = await read(saved('date,glucose (mg/dL),context\n2025-03-22,99,Ｆａｓｔｉｎｇ\n'));
  expect(measurements).toMatchObject([{ context: 'fasting' }]);
});

test('a workbook reads like a clean file', async () => {
  const row = (number, cells) =>
    `<row r="${number}">${cells.map((cell, index) => `<c r="${'ABC'[index]}${number}"${typeof cell === 'string' ? ` t="inlineStr"><is><t>${cell}</t></is>` : `><v>${cell}</v>`}</c>`).join('')}</row>`;
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const path = await zipped({
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets><sheet name="Log" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${row(1, ['날짜', '체중', '혈압'])}${row(2, [45738.79861111, 70.4, '124/79'])}</sheetData></worksheet>`,
  });
  expect(await brief(path)).toEqual(CLEAN);
});

test('a table of checkups gives checkups, in our units', async () => {
  const { checkups } = await read(
    saved('검진일,공복혈당,총콜레스테롤 (mmol/L),혈압\n2024.01.01,98,5,121/78\n'),
  );
  expect(checkups).toEqual([
    { date: '2024-01-01', values: { GLU: 98, TCHOL: expect.closeTo(193.35), SBP: 121, DBP: 78 } },
  ]);
});

test('what cannot be decided is asked, and what cannot be read is named', async () => {
  const huge = saved('{"resourceType":"Bundle"');
  truncateSync(huge, 2 ** 28);
  const paths = [
    saved('date,glucose\n01/02/2024,99'),
    saved('date,weight\n2024-01-02,150'),
    saved('date,glucose\n2024-01-02,25'),
    saved('{"a":1}'),
    saved('hello'),
    saved(''),
    saved('{"resourceType":"Bundle","entry":['),
    saved('<HealthData><Record '),
    saved('PK\x03\x04 cut'),
    huge,
    await zipped({ 'a.csv': Buffer.alloc(2 ** 27) }),
  ];
  expect(await Promise.all(paths.map((path) => brief(path)))).toEqual([
    'dateOrder',
    'weightUnit',
    'glucoseUnit',
    'not_recognised',
    'not_recognised',
    'empty_file',
    'cut_short',
    'cut_short',
    'cut_short',
    'too_large',
    'too_large',
  ]);
  await expect(runCommand({}, 'inspect', paths[0])).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/01\/02\/2024.*--date-order/),
  });
});

test('any moment reads back from the ways that people write it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 29_000_000 }), (minutes) => {
      const date = new Date(minutes * 60_000);
      const written = [
        ['en-US', 'mdy'],
        ['en-GB', 'dmy'],
        ['de', 'dmy'],
        ['ko', 'ymd'],
        ['ja', 'ymd'],
      ].map(([locale, order]) => [date.toLocaleString(locale, { timeZone: 'UTC' }), order]);
      written.push(
        [date.toISOString(), 'dmy'],
        [date.toLocaleString('en-US', { timeZone: 'UTC', dateStyle: 'full', timeStyle: 'short' }), 'dmy'],
      );
      for (const [text, order] of written)
        expect(parseMoment(text, order, 2027)?.wall, text).toBe(date.getTime());
    }),
  );
});

describe.skipIf(!REFERENCE_DIR)('reference files', () => {
  test.each(['jordan.json', 'leonel.json', 'lupe.json'])(
    'inspect gives the expected values for %s',
    async (name) => {
      const { checkups } = JSON.parse(
        (await runCommand({}, 'inspect', `${REFERENCE_DIR}/fhir/synthea/${name}`)).stdout,
      );
      const byYear = {};
      for (const { date, values } of checkups)
        for (const [code, value] of Object.entries(values))
          (byYear[date.slice(0, 4)] ??= {})[code] = +value.toFixed(3);
      expect(byYear).toMatchObject(
        JSON.parse(readFileSync(`${REFERENCE_DIR}/fhir/synthea/expected.json`, 'utf8'))[name],
      );
    },
  );

  test('every HL7 and US Core example gives its value or a reason', async () => {
    const results = {};
    for (const kind of ['hl7-r4', 'us-core']) {
      for (const name of readdirSync(`${REFERENCE_DIR}/fhir/${kind}`)) {
        const { checkups, measurements, skipCounts } = await read(`${REFERENCE_DIR}/fhir/${kind}/${name}`);
        const values = checkups.flatMap(({ date, values: some }) => [
          date,
          ...Object.entries(some).map(([code, value]) => `${code} ${+value.toFixed(1)}`),
        ]);
        results[name.slice(0, -5)] = [
          ...values,
          ...measurements.map(({ value1 }) => `${value1.toFixed(1)} kg`),
          ...Object.keys(skipCounts),
        ].join(', ');
      }
    }
    expect(results).toEqual({
      'Bundle-bundle-example': 'not_kept',
      'Bundle-bundle-search-warning': 'server_message',
      'Bundle-lipids': '2011-03-04, TCHOL 243.6, TG 115.1, HDL 50.3, LDL 177.9, not_kept',
      'Observation-blood-pressure-cancel': 'cancelled',
      'Observation-blood-pressure-dar': '2012-09-17, SBP 107, no_value',
      'Observation-blood-pressure': '2012-09-17, SBP 107, DBP 60',
      'Observation-bmi': '1999-07-02, BMI 16.2',
      'Observation-body-height': 'height_alone',
      'Observation-example': '83.9 kg',
      'Observation-f001': '2013-04-02, GLU 113.5',
      'Observation-f205': 'no_value',
      'Observation-unsat': 'cancelled',
      'Observation-average-blood-pressure': 'not_kept',
      'blood-pressure': '1999-07-02, SBP 109, DBP 44',
      'bp-data-absent': '1999-07-02, SBP 109, no_value',
      'observation-serum-glucose': '2005-07-05, GLU 76',
      weight: '20.1 kg',
    });
  });

  const device = (name) => `${REFERENCE_DIR}/devices/made-up/${name}`;
  const APPLE = [
    'activity 03-03T18:00 31',
    'bp 03-02T07:10 124 79',
    'glucose 03-02T07:20 97.3',
    'glucose 03-02T13:30 138',
    'weight 03-01T07:00 70.4',
    'weight 03-02T07:00 70.3',
  ];

  test.each(
    [
      ['apple_export.xml', APPLE],
      ['com.samsung.health.blood_glucose.csv', ['glucose 03-02T07:20 99.1']],
      ['com.samsung.health.weight.csv', ['weight 03-02T07:05 70.4', 'weight 03-03T07:10 70.1']],
      ['com.samsung.shealth.blood_pressure.csv', ['bp 03-02T07:15 124 79']],
      ['dexcom_mmol.csv', ['glucose 03-02T07:00 93.7']],
      ['google_fit_daily.csv', ['activity 03-01T12:00 45', 'weight 03-01T12:00 70.4']],
      [
        'libreview_us.csv',
        [
          'glucose 03-02T07:00 94',
          'glucose 03-02T13:15 141',
          'glucose 03-02T13:20 143',
          'glucose 03-03T07:00 97',
        ],
        { dateOrder: 'mdy' },
      ],
      [
        'mysugr.csv',
        [
          'activity 03-02T18:30 30',
          'bp 03-02T18:30 124 79',
          'glucose 03-02T07:20 96',
          'weight 03-02T18:30 70.4',
        ],
      ],
      ['omron_us.csv', ['bp 03-02T00:05 118 76', 'bp 03-02T07:10 124 79']],
      ['openscale_v2.csv', ['weight 03-01T07:01 70.4'], { weightUnit: 'kg' }],
      ['openscale_v3.csv', ['weight 03-01T07:01 70.4', 'weight 03-02T07:05 70.1'], { weightUnit: 'kg' }],
      ['withings_bp.csv', ['bp 03-02T07:20 124 79']],
      ['withings_weight.csv', ['weight 03-01T07:01 70.4', 'weight 03-02T07:05 70.1']],
    ].map(([name, readings, answers = null]) => [name, readings, answers]),
  )('%s', async (name, readings, answers) => {
    expect(await brief(device(name))).toEqual(answers ? Object.keys(answers)[0] : readings);
    expect(await brief(device(name), answers ?? {})).toEqual(readings);
  });

  test('published excerpts, and zips as the services hand them out', async () => {
    const count = async (name) =>
      (await read(`${REFERENCE_DIR}/devices/published/${name}`)).measurements.length;
    expect([await count('dexcom_clarity_excerpt.csv'), await count('libreview_excerpt.csv')]).toEqual([
      107, 126,
    ]);
    const bytes = (name) => readFileSync(device(name));
    expect(
      await brief(
        await zipped({
          'export/내보내기.xml': bytes('apple_export.xml'),
          'export/export_cda.xml': '<ClinicalDocument>',
        }),
      ),
    ).toEqual(APPLE);
    expect(
      await brief(
        await zipped({
          's/com.samsung.health.weight.1.csv': bytes('com.samsung.health.weight.csv'),
          's/com.samsung.shealth.sleep.1.csv': 'start_time,weight\n2025-01-01,50',
        }),
      ),
    ).toHaveLength(2);
  });
});
