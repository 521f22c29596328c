// The database records each migration under its name here, and runs them in the order of those names.
export { up as m001_core } from './001-core.ts';
