import type { Localized } from '@campus/domain/text';

type Template = (values: { link: string; code: string }) => { subject: string; text: string };

export const signInMail: Localized<Template> = {
  en: ({ link, code }) => ({
    subject: 'Sign in to Campus Health',
    text: `Your sign-in code is ${code}

Or open this link and confirm:
${link}

Either works once, for 10 minutes. If you did not ask to sign in, you can ignore this mail.
`,
  }),
  ko: ({ link, code }) => ({
    subject: '캠퍼스 헬스 로그인',
    text: `로그인 코드: ${code}

아래 링크를 열어 로그인할 수도 있어요.
${link}

코드와 링크는 10분 동안 한 번만 쓸 수 있어요. 로그인을 요청한 적이 없다면 이 메일은 무시해 주세요.
`,
  }),
};
