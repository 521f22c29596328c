// A browser's only secret is its sign-in cookie, which scripts cannot read.

export const readSecret = (_key: string): Promise<string | undefined> => Promise.resolve(undefined);

export const writeSecret = (_key: string, _value: string | undefined): Promise<void> => Promise.resolve();
