import { defineRoute } from '../route.ts';

export const downloadData = defineRoute({
  method: 'GET',
  path: '/api/account/export',
  summary: 'Everything about the member, as a zip of CSV files and a FHIR R4 bundle',
  access: 'account',
  produces: 'application/zip',
});

/** The columns of `records.csv` in a member's download. Each is the record's field of that name. */
export const RECORD_COLUMNS = [
  'type',
  'takenAt',
  'value1',
  'value2',
  'context',
  'minutes',
  'intensity',
  'name',
  'dose',
  'status',
  'scheduleId',
  'meal',
  'foods',
  'note',
] as const;
