import { checkups } from '@campus/contract/checkups';
import { measurements } from '@campus/contract/records';
import type { Preferences, Profile } from '@campus/domain/accounts';
import { indicators, shownIndicators, shownUnit, shownValue, type Lens } from '@campus/domain/checkups';
import { nameWithDose } from '@campus/domain/medications';
import {
  meanOf,
  toShown,
  totalsOf,
  type GlucoseContext,
  type Measurement,
  type MeasurementType,
  type Quantity,
  type Unit,
} from '@campus/domain/records';
import { addDays, dayNumber, eachDay, fromDayNumber, localTime, type IsoDate } from '@campus/domain/time';
import type { LocalStore } from '@campus/sync';
import { flagText } from '@/features/checkups';
import { readAdherence } from '@/features/medications';
import { contextNames, daySpan, formatIn, readTotals, typeNames } from '@/features/records';
import { formatNumber, formatWhen, language, said, t } from '@/platform/i18n';
import { lineChart, note, page, section, table } from './markup';

const CHECKUP_COLUMNS = 6;

export interface SummaryRequest {
  today: IsoDate;
  days: number;
  profile: Profile | undefined;
  units: Preferences;
  lens: Lens;
}

async function checkupSection(store: LocalStore, { lens, units }: SummaryRequest): Promise<string> {
  const latest = (await store.list(checkups))
    .slice(-CHECKUP_COLUMNS)
    .map(({ data }) => data)
    .reverse();
  const rows = shownIndicators(units.hideWeightAndDiet)
    .filter((code) => latest.some(({ values }) => values[code] !== undefined))
    .map((code) => [
      `${said(indicators[code].name)} (${shownUnit(lens, code)})`,
      ...latest.map(({ values: { [code]: value }, fastingUnknown }) => {
        const isDoubtful = code === 'GLU' && fastingUnknown === true;
        return value === undefined
          ? '–'
          : `${formatNumber(shownValue(lens, code, value), 2)}${isDoubtful ? '*' : ''} ${flagText(lens, code, { value, fastingUnknown: isDoubtful })?.text ?? ''}`;
      }),
    ]);
  const footnote = latest.some(({ fastingUnknown }) => fastingUnknown)
    ? note(t('* Fasting was not stated.', '* 공복 여부가 적혀 있지 않음'))
    : '';
  return section(
    t('Latest checkups', '최근 건강검진'),
    table([t('Test', '항목'), ...latest.map(({ date }) => date)], rows),
    footnote,
  );
}

export async function summaryPage(store: LocalStore, request: SummaryRequest): Promise<string> {
  const { today, days, profile, units } = request;
  const first = addDays(today, 1 - days);
  const { since, until } = daySpan(first, days);
  const recordsOf = async (group: MeasurementType): Promise<Measurement[]> =>
    (await store.list(measurements, { group, from: since, to: until })).map(({ data }) => data);
  async function chart(type: MeasurementType, unit: Unit, lines: [Quantity, string][]): Promise<string> {
    const totals = await readTotals(
      store,
      type,
      eachDay(first, today).map((day) => daySpan(day, 1)),
    );
    const pointsOf = (quantity: Quantity) =>
      totals.flatMap((day, index) =>
        day[quantity] ? [{ x: dayNumber(first) + index, y: toShown(meanOf(day, quantity) ?? 0, unit) }] : [],
      );
    return lineChart(
      typeNames()[type],
      lines.map(([quantity, name]) => ({ name, points: pointsOf(quantity) })),
      [dayNumber(first), dayNumber(today)],
      (x) => formatWhen(fromDayNumber(x)),
    );
  }
  const [average, readings] = [t('Average', '평균'), t('Readings', '측정 횟수')];

  const pressures = await recordsOf('bp');
  const parts: [string, (time: string) => boolean][] = [
    [t('Morning (04:00–12:00)', '아침(04:00~12:00)'), (time) => time >= '04:00' && time < '12:00'],
    [t('Evening (17:00–04:00)', '저녁(17:00~04:00)'), (time) => time >= '17:00' || time < '04:00'],
    [t('All', '전체'), () => true],
  ];
  const pressureRows = parts.flatMap(([name, holds]) => {
    const totals = totalsOf(pressures.filter(({ takenAt }) => holds(localTime(takenAt))));
    return totals.systolic
      ? [
          [
            name,
            `${formatNumber(meanOf(totals, 'systolic') ?? 0)}/${formatIn(meanOf(totals, 'diastolic') ?? 0, 'mmHg')}`,
            formatNumber(totals.systolic.count),
          ],
        ]
      : [];
  });
  const sugars = await recordsOf('glucose');
  const contexts = Object.entries(contextNames()) as [GlucoseContext, string][];
  const sugarRows = contexts.flatMap(([context, name]) => {
    const values = sugars
      .flatMap((record) => (record.type === 'glucose' && record.context === context ? [record.value1] : []))
      .sort((a, b) => a - b);
    const shown = [
      values.reduce((sum, value) => sum + value, 0) / values.length,
      values[0],
      values.at(-1),
    ].map((value) => formatIn(value ?? 0, units.glucoseUnit));
    return values.length > 0 ? [[name, ...shown, formatNumber(values.length)]] : [];
  });
  const unscheduled = (await recordsOf('medication')).flatMap((record) =>
    record.type === 'medication' && !record.scheduleId && record.status === 'taken'
      ? [nameWithDose(record)]
      : [],
  );
  const medicationRows = [
    ...(await readAdherence(store, first)).map(({ name, due, taken }) => [
      name,
      `${taken}/${due}`,
      `${Math.floor((100 * taken) / due)}%`,
    ]),
    ...[...new Set(unscheduled)].map((name) => [
      name,
      String(unscheduled.filter((other) => other === name).length),
      t('No schedule', '일정 없음'),
    ]),
  ];
  const sex = { female: t('Female', '여성'), male: t('Male', '남성'), unspecified: '' }[
    profile?.sex ?? 'unspecified'
  ];

  const sections = [
    await checkupSection(store, request),
    section(
      t('Blood pressure at home', '가정 혈압'),
      table([t('Time of day', '시간대'), average, readings], pressureRows),
      await chart('bp', 'mmHg', [
        ['systolic', t('Systolic', '수축기')],
        ['diastolic', t('Diastolic', '이완기')],
      ]),
    ),
    section(
      t('Blood sugar at home', '자가 혈당'),
      table(
        [t('Measured', '측정 시점'), average, t('Lowest', '최저'), t('Highest', '최고'), readings],
        sugarRows,
      ),
      await chart('glucose', units.glucoseUnit, contexts),
    ),
    units.hideWeightAndDiet
      ? ''
      : section(typeNames().weight, await chart('weight', units.weightUnit, [['weight', units.weightUnit]])),
    section(
      typeNames().medication,
      table(
        [t('Name', '약 이름'), t('Doses taken', '복용 횟수'), t('Adherence', '복약 이행률')],
        medicationRows,
      ),
    ),
  ].join('');
  const about = [
    `${formatWhen(first)} – ${formatWhen(today)}`,
    profile && t(`Born ${profile.birthYear}`, `${profile.birthYear}년생`),
    sex,
    profile && `${profile.heightCm}\u00A0cm`,
  ]
    .filter(Boolean)
    .join(' · ');
  const closing = sections
    ? t(
        'Home readings are self-recorded. Charts show daily averages.',
        '가정 측정값은 본인이 기록한 것이며, 그래프는 하루 평균입니다.',
      )
    : t(
        'There are no checkups or readings for this period yet.',
        '이 기간에는 검진 결과나 기록이 아직 없어요.',
      );
  return page(t('Health summary', '건강 요약'), language.get(), note(about) + sections + note(closing));
}
