/** The origin of an address that is fit to carry health data. Plain HTTP is for development builds only. */
export function checkedOrigin(address: string | undefined, development: boolean): string | undefined {
  const [, origin, scheme] = /^((https?):\/\/[^\s/?#@]+)\/?$/i.exec(address?.trim() ?? '') ?? [];
  return development || scheme?.toLowerCase() === 'https' ? origin : undefined;
}

/** Undefined if the build has no usable address. The app then says so and sends nothing. */
export const serverOrigin = checkedOrigin(process.env.EXPO_PUBLIC_SERVER_URL, __DEV__);
