import type { ImportPreview } from '@campus/contract/imports';
import { encodingNames, encodingQuestion, type Encoding } from '@campus/domain/encodings';
import { typeNames } from '@/features/records';
import type { Wording } from '@/platform/errors';
import { formatNumber, formatWhen, said, t } from '@/platform/i18n';

export const fileProblems = (): Wording => ({
  not_recognised: t(
    'This is not a FHIR bundle, a known export, or a table with a date column and a column of readings. Nothing was stored.',
    'FHIR 파일이나 알려진 내보내기 파일, 날짜와 측정값 열이 있는 표가 아니에요. 아무것도 저장하지 않았어요.',
  ),
  cut_short: t(
    'The file is cut short or damaged. Export it again. Nothing was stored.',
    '파일이 중간에 끊겼거나 손상됐어요. 다시 내보내 주세요. 아무것도 저장하지 않았어요.',
  ),
  too_large: t(
    'The file is over the size limit: 8 GB for an Apple export, 128 MB for a table or FHIR bundle. Nothing was stored.',
    '파일이 크기 제한(Apple 내보내기 8GB, 표와 FHIR 128MB)을 넘어요. 아무것도 저장하지 않았어요.',
  ),
  too_many: t(
    'The file holds more than a million readings or 5,000 checkups. Split it in two.',
    '측정값 100만 건 또는 검진 5,000건을 넘어요. 파일을 나눠 주세요.',
  ),
  several_people: t(
    'The file holds the records of more than one person. If they are all yours, import each clinic’s file by itself. Nothing was stored.',
    '여러 사람의 기록이 들어 있어요. 모두 본인의 기록이라면 병원별로 따로 가져와 주세요. 아무것도 저장하지 않았어요.',
  ),
  empty_file: t('The file is empty.', '빈 파일이에요.'),
  not_found: t(
    'This preview has expired. Choose the file again.',
    '미리 보기가 만료됐어요. 파일을 다시 골라 주세요.',
  ),
});

export const questionText = (about: string, example: string): string =>
  about === 'encoding'
    ? said(encodingQuestion)
    : about === 'dateOrder'
      ? t(`How is the date “${example}” written?`, `“${example}” 날짜는 어떤 순서인가요?`)
      : t(`Which unit is ${example} in?`, `${example}의 단위는 무엇인가요?`);

export const answerText = (option: string): string =>
  ({
    dmy: t('Day, month, year', '일, 월, 연도'),
    mdy: t('Month, day, year', '월, 일, 연도'),
    ymd: t('Year, month, day', '연도, 월, 일'),
  })[option] ?? said(encodingNames[option as Encoding] ?? option);

export function countsText(counts: ImportPreview['counts']): string[] {
  const names: Record<string, string> = { ...typeNames(), checkups: t('Checkups', '건강검진') };
  return Object.entries(counts).map(([kind, count]) => `${names[kind]}: ${formatNumber(count)}`);
}

export const sourcesText = (sources: string[]): string =>
  sources.map((name) => (name === 'Spreadsheet' ? t(name, '스프레드시트') : name)).join(', ');

export const periodText = ({ firstDate, lastDate }: Pick<ImportPreview, 'firstDate' | 'lastDate'>): string =>
  firstDate && lastDate
    ? [...new Set([firstDate, lastDate])].map((date) => formatWhen(date)).join(' – ')
    : '';
