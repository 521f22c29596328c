import {
  profileLimits,
  profileSchema,
  type InterestGroup,
  type Profile,
  type Sex,
} from '@campus/domain/accounts';
import { parseDecimal } from '@campus/domain/text';
import type { ReactElement } from 'react';
import { t } from '@/platform/i18n';
import { Chips, Columns, optionsOf, TextField } from '@/ui';
import type { Fields, Reading } from '@/ui/form';
import { interestNames } from './profile-names';

export interface TypedProfile {
  birthYear: string;
  heightCm: string;
  sex: Sex | undefined;
  interestGroup: InterestGroup | undefined;
}

export const typedProfile = (profile?: Profile): TypedProfile => ({
  birthYear: String(profile?.birthYear ?? ''),
  heightCm: String(profile?.heightCm ?? ''),
  sex: profile?.sex,
  interestGroup: profile?.interestGroup,
});

export function readProfile(typed: TypedProfile, thisYear: number): Reading<TypedProfile, Profile> {
  const birthYear = parseDecimal(typed.birthYear);
  const parsed = profileSchema.safeParse({
    ...typed,
    birthYear: (birthYear ?? 0) > thisYear ? undefined : birthYear,
    heightCm: parseDecimal(typed.heightCm),
  });
  if (parsed.success) return { result: parsed.data };
  const { min, max } = profileLimits.heightCm;
  const advice: Record<string, string> = {
    birthYear: t('Enter the year, such as 2004.', '2004처럼 연도를 입력해 주세요.'),
    heightCm: t(`Enter ${min} to ${max} cm.`, `${min}~${max}cm로 입력해 주세요.`),
  };
  return {
    problems: Object.fromEntries(
      parsed.error.issues.map(({ path: [name] }) => [
        String(name),
        advice[String(name)] ?? t('Choose one.', '하나를 골라 주세요.'),
      ]),
    ),
  };
}

export const ProfileFields = ({ field }: Pick<Fields<TypedProfile>, 'field'>): ReactElement => (
  <>
    <Columns>
      <TextField
        label={t('Birth year', '출생 연도')}
        inputMode="numeric"
        maxLength={4}
        {...field('birthYear')}
      />
      <TextField label={t('Height (cm)', '키(cm)')} inputMode="decimal" {...field('heightCm')} />
    </Columns>
    <Chips
      label={t('Sex, for reference ranges', '성별(참고 범위에 사용)')}
      options={optionsOf<Sex>({
        female: t('Female', '여성'),
        male: t('Male', '남성'),
        unspecified: t('Rather not say', '선택 안 함'),
      })}
      {...field('sex')}
    />
    <Chips
      label={t('What interests you most?', '가장 관심 있는 분야는 무엇인가요?')}
      options={optionsOf(interestNames())}
      {...field('interestGroup')}
    />
  </>
);
