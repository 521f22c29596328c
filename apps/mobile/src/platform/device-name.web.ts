const first = (names: string[]): string | undefined =>
  names.find((name) => navigator.userAgent.includes(name));

export const deviceName = (): string =>
  [
    first(['Firefox', 'Edg', 'Samsung', 'Chrome', 'Safari'])?.replace('Edg', 'Edge'),
    first(['iPhone', 'iPad', 'Android', 'Windows', 'Mac', 'Linux']),
  ]
    .filter(Boolean)
    .join(', ');
