import { isPlausible, type CheckupResult, type IndicatorCode } from '../checkups/index.ts';
import { isInFuture, measurementSchema, type Measurement } from '../records/index.ts';
import type { Localized } from '../text/index.ts';
import { DAY, fromDayNumber, type Instant, type IsoDate } from '../time/index.ts';

export const importLimits = {
  uploadBytes: 8 * 2 ** 30,
  unpackedBytes: 16 * 2 ** 30,
  documentBytes: 128 * 2 ** 20,
  readings: 1_000_000,
  checkups: 5000,
  zipEntries: 200_000,
} as const;
export const LISTED_SKIPS = 1000;

export const skipReasons = {
  not_kept: { en: 'Not a kind of data that Campus Health keeps', ko: '캠퍼스 헬스가 보관하지 않는 종류예요' },
  cancelled: { en: 'The result was cancelled or entered in error', ko: '취소되었거나 잘못 입력된 결과예요' },
  no_value: { en: 'No value is given', ko: '값이 없어요' },
  not_exact: { en: 'A limit or a word, not an exact number', ko: '정확한 숫자가 아니라 범위나 글자예요' },
  unknown_unit: { en: 'The unit is missing or unknown', ko: '단위가 없거나 알 수 없어요' },
  bad_date: { en: 'The date is missing or unreadable', ko: '날짜가 없거나 읽을 수 없어요' },
  in_future: { en: 'The date is in the future', ko: '날짜가 미래예요' },
  out_of_range: { en: 'The value is outside the possible range', ko: '값이 가능한 범위를 벗어났어요' },
  half_pressure: { en: 'One of the two pressure numbers is missing', ko: '혈압 두 수치 중 하나가 없어요' },
  superseded: {
    en: 'A later result of the same day was taken instead',
    ko: '같은 날의 더 나중 결과를 가져왔어요',
  },
  height_alone: {
    en: 'Height is used only to work out a missing BMI',
    ko: '키는 빠진 체질량지수를 계산할 때만 써요',
  },
  server_message: { en: 'A message from the server, with no results', ko: '결과가 아닌 서버 메시지예요' },
  unread_column: { en: 'The column’s heading was not recognised', ko: '열 제목을 알아보지 못했어요' },
  extra_cells: { en: 'The row has more cells than there are headings', ko: '열 제목보다 칸이 많은 행이에요' },
} satisfies Record<string, Localized>;
export type SkipReason = keyof typeof skipReasons;

/** A file that cannot be read as it is. With `question`, it can once that is answered. */
export class UnreadableFile extends Error {
  readonly code: string;
  readonly question: { about: string; options: string[]; example: string } | undefined;

  constructor(code: string, message: string, question?: UnreadableFile['question']) {
    super(message);
    this.code = code;
    this.question = question;
  }
}

interface Result {
  code: IndicatorCode;
  value: number;
  date: IsoDate;
  /** Orders results of one date. Of equal ones, the last added is kept. */
  instant?: Instant;
  fastingUnknown?: boolean;
}

/** What a file or provider holds, checked by the same rules as typed entries. */
export class Findings {
  readonly measurements: Measurement[] = [];
  /** The first thousand; `skipCounts` has them all. */
  readonly skipped: { where: string; reason: SkipReason }[] = [];
  readonly skipCounts: Partial<Record<SkipReason, number>> = {};
  readonly sources = new Set<string>();
  readonly units = new Set<string>();
  readonly now: Instant;
  private readonly results = new Map<IsoDate, Map<IndicatorCode, Result & { where: string }>>();

  constructor(now: Instant) {
    this.now = now;
  }

  skip(where: string, reason: SkipReason, count = 1): void {
    const before = this.skipCounts[reason] ?? 0;
    this.skipCounts[reason] = before + count;
    if (before === 0 || this.skipped.length < LISTED_SKIPS) this.skipped.push({ where, reason });
  }

  addMeasurement(where: string, candidate: { takenAt: Instant } & Record<string, unknown>): void {
    if (isInFuture(candidate.takenAt, this.now)) return this.skip(where, 'in_future');
    const record = measurementSchema.safeParse(candidate).data;
    if (!record) return this.skip(where, 'out_of_range');
    if (this.measurements.push(record) > importLimits.readings) {
      throw new UnreadableFile(
        'too_many',
        `The file holds more than ${importLimits.readings} readings, the most that one import takes.`,
      );
    }
  }

  addResult(where: string, result: Result): void {
    // A day ahead, since it is already tomorrow somewhere.
    if (result.date > fromDayNumber(Math.floor(this.now / DAY) + 1)) return this.skip(where, 'in_future');
    if (result.date < '1900') return this.skip(where, 'bad_date');
    if (!isPlausible(result.code, result.value)) return this.skip(where, 'out_of_range');
    const ofDate = this.results.get(result.date) ?? new Map<IndicatorCode, Result & { where: string }>();
    if (this.results.set(result.date, ofDate).size > importLimits.checkups) {
      throw new UnreadableFile(
        'too_many',
        `The file holds more than ${importLimits.checkups} checkups, the most that one import takes.`,
      );
    }
    const rival = ofDate.get(result.code);
    const loses =
      rival &&
      (Number(rival.fastingUnknown ?? false) - Number(result.fastingUnknown ?? false) ||
        (result.instant ?? 0) - (rival.instant ?? 0)) < 0;
    if (rival && rival.value !== result.value) this.skip(loses ? where : rival.where, 'superseded');
    if (!loses) ofDate.set(result.code, { ...result, where });
  }

  hasResult(date: IsoDate, code: IndicatorCode): boolean {
    return this.results.get(date)?.has(code) ?? false;
  }

  /** One per date as written, oldest first. */
  get checkups(): CheckupResult[] {
    return [...this.results]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([date, results]) => ({
        date,
        values: Object.fromEntries([...results].map(([code, { value }]) => [code, value])),
        ...(results.get('GLU')?.fastingUnknown && { fastingUnknown: true }),
      }));
  }
}
