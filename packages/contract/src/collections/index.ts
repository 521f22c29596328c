export { consents, preferences, profile } from '../accounts/index.ts';
export { campusSettings } from '../campus/index.ts';
export { ledger } from '../points/index.ts';
export { measurements } from '../records/index.ts';
