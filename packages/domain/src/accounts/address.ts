const ADDRESS = /^([a-z0-9_'][a-z0-9._'-]*)(?:\+[^@\s]*)?@([a-z0-9-]+(?:\.[a-z0-9-]+)+)$/;

/** The one spelling of an account's address: lower case and without a `+tag`. Undefined if it is no address. */
export function canonicalAddress(typed: string): string | undefined {
  const match = ADDRESS.exec(typed.normalize('NFKC').trim().toLowerCase());
  return match ? `${match[1]}@${match[2]}` : undefined;
}

/** Subdomains do not count: each must be listed itself. */
export const isAllowedAddress = (address: string, allowedDomains: readonly string[]): boolean =>
  allowedDomains.includes(address.slice(address.lastIndexOf('@') + 1));
