import type { Measure } from '@campus/domain/imports';
import type { Role } from './columns.ts';

/** Where an export differs from a person's own spreadsheet. */
export interface Source {
  name: string;
  /** Tested on the rows down to the headings: cells as `plainHeading` leaves them, joined by commas, rows by line breaks. */
  recognise: RegExp;
  /** Roles by position, where headings are translated. Other columns are not read. */
  positions?: Record<number, Role>;
  /** Roles by the export's own headings, as `plainHeading` leaves them. */
  headings?: [Role, RegExp][];
  /** Only these roles are read. */
  only?: Role[];
  /** Which rows are readings, by their cell in the `kind` column. */
  keep?: RegExp;
  units?: Partial<Record<Measure, string>>;
  timesAreUtc?: boolean;
  zeroIsBlank?: boolean;
}

const libreView = { name: 'LibreView', keep: /^[012]([.,]0*)?$/ };

export const sources: Source[] = [
  {
    name: 'Samsung Health',
    recognise: /comsamsungs?health(weight|bloodpressure|bloodglucose)/,
    only: ['date', 'WEIGHT', 'SBP', 'DBP', 'GLU', 'note'],
    units: { WEIGHT: 'kg', GLU: 'mmol/L' },
    timesAreUtc: true,
  },
  {
    name: 'Dexcom Clarity',
    recognise: /(^|[,\n])eventsubtype[,\n]/,
    headings: [['kind', /^eventtype$/]],
    only: ['date', 'kind', 'GLU'],
    keep: /^egv\.?$/i,
  },
  {
    ...libreView,
    recognise: /^(?=.*devicetimestamp).*historicglucose/m,
    headings: [
      ['kind', /^recordtype$/],
      ['GLU', /^(historic|scan|strip)glucose/],
    ],
    only: ['date', 'time', 'kind', 'GLU'],
  },
  {
    ...libreView,
    recognise: /(^|\n)([^,\n]+,){4}[^,\n]*(mgdl|mmoll),[^,\n]*(mgdl|mmoll),([^,\n]*,){8}[^,\n]*(mgdl|mmoll),/,
    positions: { 2: 'date', 3: 'kind', 4: 'GLU', 5: 'GLU', 14: 'GLU' },
  },
  {
    name: 'Google Fit',
    recognise: /(^|\n)date,(.*,)?(moveminutescount|heartpoints|averageweight)/,
    only: ['date', 'WEIGHT', 'MINUTES'],
    zeroIsBlank: true,
  },
  {
    name: 'mySugr',
    recognise: /bloodsugarmeasurement/,
    only: [
      'date',
      'time',
      'zone',
      'context',
      'GLU',
      'pressure',
      'WEIGHT',
      'MINUTES',
      'activity',
      'medication',
      'food',
      'note',
    ],
  },
  {
    name: 'Withings',
    recognise: /date,(weight,fatmass|heartrate,systolic)/,
    only: ['date', 'WEIGHT', 'SBP', 'DBP', 'note'],
  },
  {
    name: 'openScale',
    recognise: /bone,.*datetime,|date,time,.*bodyfat,.*weight/,
    only: ['date', 'time', 'WEIGHT', 'note'],
    zeroIsBlank: true,
  },
  {
    name: 'Omron',
    recognise: /systolic,diastolic,pulse|最高血圧,最低血圧|(최고|수축기)혈압,(최저|이완기)혈압,맥박/,
    only: ['date', 'time', 'zone', 'SBP', 'DBP', 'WEIGHT', 'GLU', 'note'],
  },
];

export const spreadsheet: Source = { name: 'Spreadsheet', recognise: /./ };
