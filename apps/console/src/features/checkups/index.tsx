import { getRanges, saveRanges } from '@campus/contract/checkups';
import {
  defaultRanges,
  indicatorCodes,
  indicators,
  type IndicatorCode,
  type Range,
  type RangeTable,
} from '@campus/domain/checkups';
import { Button, Fieldset } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { api, useRoute } from '@/platform/api';
import { said, t } from '@/platform/i18n';
import { DataTable, Editor, Fields, Loaded, NumberField, Page, RowButton } from '@/ui';

const limits = {
  clinicUnder: t('See a clinician under', '진료 권고(미만)'),
  low: t('In range from', '정상 하한'),
  high: t('In range up to', '정상 상한'),
  clinicFrom: t('See a clinician from', '진료 권고(이상)'),
};
const sexes = { female: t('Women', '여성'), male: t('Men', '남성') };

const describe = ({ low, high }: Range): string =>
  low === undefined ? `≤ ${high ?? '∞'}` : high === undefined ? `≥ ${low}` : `${low}–${high}`;
const nameOf = (code: IndicatorCode): string => `${said(indicators[code].name)} (${indicators[code].unit})`;

const RangeEditor = ({
  code,
  ranges,
  onClose,
}: {
  code: IndicatorCode;
  ranges: RangeTable;
  onClose: () => void;
}): ReactElement => (
  <Editor
    title={nameOf(code)}
    initial={ranges[code]}
    schema={saveRanges.body.valueType}
    save={(edited) => api(saveRanges, { body: { ...ranges, [code]: edited } })}
    onClose={onClose}
  >
    {(form) => (
      <>
        {(['female', 'male'] as const).map((sex) => (
          <Fieldset key={sex} legend={sexes[sex]}>
            <Fields>
              {(Object.keys(limits) as (keyof Range)[]).map((limit) => (
                <NumberField
                  key={limit}
                  label={limits[limit]}
                  error={form.errors[`${sex}.${limit}`] ?? (limit === 'clinicUnder' && form.errors[sex])}
                  value={form.values[sex][limit]}
                  onChange={(value) =>
                    form.setFieldValue(sex, {
                      ...form.values[sex],
                      [limit]: value,
                    })
                  }
                />
              ))}
            </Fields>
          </Fieldset>
        ))}
        <Button variant="default" onClick={() => form.setValues(defaultRanges[code])}>
          {t('Use the defaults', '기본값으로')}
        </Button>
      </>
    )}
  </Editor>
);

export default function RangesPage(): ReactElement {
  const [editing, setEditing] = useState<IndicatorCode>();
  return (
    <Page
      title={t('Reference ranges', '참고 범위')}
      about={t(
        'The defaults follow Korea’s national checkup criteria. Have your health centre confirm them.',
        '기본값은 국가건강검진 기준을 따라요. 보건소에서 확인해 주세요.',
      )}
    >
      <Loaded query={useRoute(getRanges)}>
        {(ranges) => (
          <>
            <DataTable
              rows={[...indicatorCodes]}
              columns={{
                [t('Indicator', '항목')]: nameOf,
                [sexes.female]: (code) => describe(ranges[code].female),
                [sexes.male]: (code) => describe(ranges[code].male),
              }}
              actions={(code) => <RowButton onClick={() => setEditing(code)} />}
            />
            {editing && <RangeEditor code={editing} ranges={ranges} onClose={() => setEditing(undefined)} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
