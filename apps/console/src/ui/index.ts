export * from './data-table';
export * from './editor';
export * from './fields';
export * from './page';
