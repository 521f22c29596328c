import { unitNamed, type Measure } from '@campus/domain/imports';
import { plainHeading } from '../../../platform/files/table.ts';

export type Role =
  | Measure
  | 'date'
  | 'year'
  | 'time'
  | 'zone'
  | 'pressure'
  | 'unit'
  | 'context'
  | 'note'
  | 'activity'
  | 'medication'
  | 'dose'
  | 'food'
  | 'kind'
  | 'ignored';

const any = (names: string): RegExp => new RegExp(`^(${names.trim().split(/\s+/).join('|')})$`);

/** Headings as `plainHeading` leaves them, in English, Korean and Japanese. */
const HEADINGS: [Role, RegExp][] = [
  [
    'date',
    any(
      '(measurement|measured|checkup|exam|test|reading|record)?(date|day)(and)?(time)? (device)?timestamp (taken|measured|recorded)(at|on) when starttime 날짜 (측정|검진|검사|기록)?(일|일자|일시|날짜) 測定日時? 日付 日時',
    ),
  ],
  ['year', any('year (검진)?[연년]도')],
  ['time', any('(measurement)?time(ofday)? (측정)?(시간|시각) 測定時刻 時刻 時間')],
  ['zone', any('timezone 시간대 표준시간대 タイムゾーン')],
  ['WEIGHT', any('(body|average)?weight 체중 몸무게 体重')],
  ['HEIGHT', any('height 키 신장')],
  ['SBP', any('sbp sys (bp)?systolic(bp|(blood)?pressure)? upper 수축기(혈압)? 최고(혈압)? 最高血圧')],
  ['DBP', any('dbp dia (bp)?diastolic(bp|(blood)?pressure)? lower 이완기(혈압)? 최저(혈압)? 最低血圧')],
  ['pressure', any('bp bloodpressure pressure 혈압 血圧')],
  [
    'GLU',
    any(
      'glu fbs fbg fpg bg (fasting|postmeal|aftermeal)?(blood|plasma)?(glucose|sugar)(value|measurement|level)? (공복|식전|식후)?(2시간)?혈당(수치)? 血糖値?',
    ),
  ],
  ['MINUTES', any('(activity|exercise|workout|move|active)?(minutes|duration)(count)? (운동|활동)(시간|분)')],
  ['activity', any('activity(description|type)? exercise workout 운동(종류)? 활동')],
  ['medication', any('medication medicine drug 약 약이름 복약 복용약')],
  ['dose', any('dose dosage 용량 복용량')],
  ['food', any('food meal(descriptions?)? 식사 음식 식단')],
  ['context', any('context tags? timing fasting 구분 측정시점 공복여부')],
  ['unit', any('units? 단위')],
  ['note', any('notes? comments? memo remarks? 메모 비고 メモ')],
  ['BMI', any('bmi bodymassindex 체질량지수')],
  ['WAIST', any('waist(circumference|size)? 허리(둘레)?')],
  ['HBA1C', any('(hb)?a1c ha?emoglobina1c 당화혈색소')],
  ['TCHOL', any('tchol tc (total)?chol(esterol)?(total)? 총?콜레스테롤')],
  ['HDL', any('hdl(c|cholesterol|콜레스테롤)? 고밀도콜레스테롤')],
  ['LDL', any('ldl(c|cholesterol|콜레스테롤)? 저밀도콜레스테롤')],
  ['TG', any('tg triglycerides? 중성지방 트리글리세라이드')],
  ['AST', any('ast s?got')],
  ['ALT', any('alt s?gpt')],
  ['GGT', any('ggt (gamma|γ|r|감마)(gtp?|지티피)')],
  ['HGB', any('hgb hb ha?emoglobin 혈색소 헤모글로빈')],
  ['CREAT', any('(serum)?creat(inine)? cr (혈청)?크레아티닌')],
  ['EGFR', any('e?gfr 신?사구체여과율')],
  ['ignored', any('pulse heartrate 맥박 脈拍 no index 번호 source')],
];

export const isMeasure = (role: Role | undefined): role is Measure =>
  role !== undefined && role === role.toUpperCase();

export interface Column {
  index: number;
  heading: string;
  role: Role | undefined;
  /** Our name for the unit in the heading. */
  unit?: string;
}

const TRAILING_UNIT = /[\s_,-]*(?:in\s+)?(kg|lbs?|mg[/_ ]?dl|mmol[/_ ]?l|mmhg|cm|min)$/i;

export function columnOf(written: string, index: number, role?: Role): Column {
  // Samsung prefixes each heading with the name of its table.
  const heading = written
    .normalize('NFKC')
    .trim()
    .replace(/^com\.samsung\.[\w.]*\./i, '');
  const name = plainHeading(heading.replace(TRAILING_UNIT, ''));
  role ??= HEADINGS.find(([, pattern]) => pattern.test(name))?.[0];
  const hints = [
    ...[...heading.matchAll(/[([]([^()[\]]+)[)\]]/g)].map((match) => match[1]),
    TRAILING_UNIT.exec(heading)?.[1]?.replace(/^(mg|mmol)[_ ]?(?=\w)/i, '$1/'),
  ];
  const unit = isMeasure(role) ? hints.map((hint) => unitNamed(role, hint ?? '')).find(Boolean) : undefined;
  // "운동(분)" and "Exercise (min)" hold minutes, not a name.
  if (role === 'activity' && hints.some((hint) => unitNamed('MINUTES', hint ?? '')))
    return columnOf(written, index, 'MINUTES');
  return { index, heading, role, unit };
}
