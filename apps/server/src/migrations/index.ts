// The database records each migration under its name here, and runs them in the order of those names.
export { up as m001_core } from './001-core.ts';
export { up as m002_staff } from './002-staff.ts';
export { up as m003_coupons } from './003-coupons.ts';
export { up as m004_missions } from './004-missions.ts';
export { up as m005_lessons } from './005-lessons.ts';
export { up as m006_imports } from './006-imports.ts';
export { up as m007_deletion } from './007-deletion.ts';
export { up as m008_operations } from './008-operations.ts';
export { up as m009_demo } from './009-demo.ts';
export { up as m010_totals } from './010-totals.ts';
export { up as m011_allowances } from './011-allowances.ts';
export { up as m012_record_slots } from './012-record-slots.ts';
export { up as m013_waiting_rows } from './013-waiting-rows.ts';
export { up as m014_rows_by_member } from './014-rows-by-member.ts';
