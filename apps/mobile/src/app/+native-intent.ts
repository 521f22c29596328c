import { pathInApp } from '@/platform/outside';

/** Given the app's scheme, the router decodes the query too often, which spoils a sign-in code with `+` or `&`. */
export const redirectSystemPath = ({ path }: { path: string }): string => pathInApp(path);
