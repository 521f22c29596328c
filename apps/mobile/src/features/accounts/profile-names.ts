import { interestGroups, interestNames as names, type InterestGroup } from '@campus/domain/accounts';
import { said } from '@/platform/i18n';

export const interestNames = (): Record<InterestGroup, string> =>
  Object.fromEntries(interestGroups.map((group) => [group, said(names[group])])) as Record<
    InterestGroup,
    string
  >;
