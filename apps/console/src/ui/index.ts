export * from './cells';
export * from './data-table';
export * from './editor';
export * from './fields';
export * from './form';
export * from './icon';
export * from './number-field';
export * from './page';
