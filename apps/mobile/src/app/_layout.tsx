export { default } from '@/features/shell/root-layout';
export { ErrorBoundary } from '@/features/shell/lost-screens';
