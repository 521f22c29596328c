// The database records each migration under its name here, and runs them in the order of those names.
export { up as m001_core } from './001-core.ts';
export { up as m012_demo } from './012-demo.ts';
