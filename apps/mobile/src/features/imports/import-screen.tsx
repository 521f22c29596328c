import { ApiError, readReply } from '@campus/contract';
import {
  advanceImport,
  forgetImport,
  imports,
  previewImport,
  questionSchema,
  type ImportAnswers,
  type ImportPreview,
} from '@campus/contract/imports';
import { importLimits } from '@campus/domain/imports';
import { useEffect, useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { useAction } from '@/platform/action';
import { useOnline, useRows, useServer, useServerAction } from '@/platform/data';
import { pickFile, type PickedFile } from '@/platform/files';
import { t } from '@/platform/i18n';
import {
  attempt,
  Button,
  Caption,
  Card,
  EmptyState,
  Failure,
  ListRow,
  ProgressBar,
  Screen,
  toast,
} from '@/ui';
import { PreviewCard } from './preview-card';
import { answerText, countsText, fileProblems, periodText, questionText, sourcesText } from './wording';

type Step =
  | { question: z.infer<typeof questionSchema>; answers: ImportAnswers }
  | { preview: ImportPreview }
  | undefined;

export default function ImportScreen(): ReactElement {
  const server = useServer();
  const online = useOnline();
  const { data: past } = useRows(imports, { order: 'desc' });
  const [file, setFile] = useState<PickedFile>();
  const [step, setStep] = useState<Step>();
  const [percent, setPercent] = useState(0);
  useEffect(() => () => file?.discard(), [file]);

  const reading = useAction(async (picked: PickedFile, answers: ImportAnswers) => {
    setFile(picked);
    setStep(undefined);
    setPercent(0);
    if (picked.size > importLimits.uploadBytes)
      throw new ApiError(413, 'too_large', 'The file is too large.');
    const query = { ...answers, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone };
    const { status, body } = await picked.send(server.request(previewImport, { query }), (share) =>
      setPercent(100 * share),
    );
    try {
      setStep({ preview: readReply(previewImport, status, body) });
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'question')) throw error;
      setStep({ question: questionSchema.parse(error.details), answers });
    }
  }, fileProblems());
  const applying = useServerAction(async (api, id: string, applied: boolean) => {
    for (let done = 0; done < 100;) {
      setPercent(done);
      done = (await api(advanceImport, { params: { id }, body: { applied } })).percent;
    }
    setStep(undefined);
    toast(applied ? t('Imported', '가져왔어요') : t('The import was undone', '가져오기를 되돌렸어요'));
  }, fileProblems());
  const forgetting = useServerAction((api, id: string) =>
    api(forgetImport, { params: { id } }).then(() => setStep(undefined)),
  );
  const busy = reading.busy || applying.busy;
  const preview = step && 'preview' in step ? step.preview : undefined;
  const canImport = preview && Object.keys(preview.counts).length > 0;
  const progress = applying.busy
    ? t('Storing', '저장하는 중')
    : percent < 100
      ? t('Sending the file', '파일을 보내는 중')
      : t('Reading the file', '파일을 읽는 중');

  return (
    <Screen
      title={t('Import a file', '파일 가져오기')}
      parent="/records"
      footer={
        <>
          <Failure text={reading.error ?? applying.error ?? forgetting.error} />
          {busy && <Caption>{progress}</Caption>}
          {busy && <ProgressBar label={progress} percent={percent} />}
          {canImport && (
            <Button
              label={t('Import', '가져오기')}
              busy={busy}
              onPress={() => applying.run(preview.id, true)}
            />
          )}
          {canImport ? (
            <Button
              kind="plain"
              label={t('Cancel', '취소')}
              disabled={busy}
              onPress={() => forgetting.run(preview.id)}
            />
          ) : (
            <Button
              kind={step && 'question' in step ? 'plain' : 'primary'}
              icon="fileUp"
              label={t('Choose a file', '파일 선택')}
              disabled={!online || busy}
              onPress={() => attempt(pickFile().then((picked) => picked && reading.run(picked, {})))}
            />
          )}
        </>
      }
    >
      {preview && <PreviewCard preview={preview} />}
      {file && step && 'question' in step && (
        <Card title={questionText(step.question.about, step.question.example)}>
          <Caption>
            {t(
              `${file.name} does not say, and a guess could be wrong.`,
              `${file.name} 파일만으로는 알 수 없어서 여쭤봐요.`,
            )}
          </Caption>
          {step.question.options.map((option) => (
            <Button
              key={option}
              kind="secondary"
              label={answerText(option)}
              onPress={() => reading.run(file, { ...step.answers, [step.question.about]: option })}
            />
          ))}
        </Card>
      )}
      {!step && (
        <Card>
          <EmptyState
            icon="fileUp"
            title={t('Bring your history along', '지난 기록을 한 번에 가져오세요')}
            text={t(
              'Apple Health, Samsung Health, Google Fit, Withings, Omron, openScale, LibreView, Dexcom, mySugr, a clinic’s FHIR file, or your own spreadsheet.',
              'Apple 건강, 삼성 헬스, Google Fit, Withings, Omron, openScale, LibreView, Dexcom, mySugr, 병원의 FHIR 파일, 직접 만든 스프레드시트를 읽을 수 있어요.',
            )}
          />
          <Caption>
            {t(
              'You see a preview first. Only readings and checkups are kept, never the file. Imports earn no points.',
              '먼저 미리 보기를 보여 드려요. 측정값과 검진 결과만 보관하고 파일은 남기지 않아요. 가져온 기록은 포인트가 적립되지 않아요.',
            )}
          </Caption>
        </Card>
      )}
      {past.length > 0 && (
        <Card title={t('Earlier imports', '지난 가져오기')}>
          {past.map(({ id, data }) => (
            <ListRow
              key={id}
              title={sourcesText(data.sources)}
              detail={[...countsText(data.counts), periodText(data)].join(' · ')}
            >
              {data.state !== 'imported' && (
                <Button
                  kind="plain"
                  label={
                    data.state === 'undone'
                      ? t('Import again', '다시 가져오기')
                      : t('Continue', '이어서 가져오기')
                  }
                  disabled={!online || busy}
                  onPress={() => applying.run(id, true)}
                />
              )}
              {data.state === 'undone' ? (
                <Button
                  kind="plain"
                  label={t('Remove', '목록에서 삭제')}
                  disabled={!online || busy}
                  onPress={() => forgetting.run(id)}
                />
              ) : (
                <Button
                  kind="plain"
                  label={t('Undo import', '가져오기 되돌리기')}
                  disabled={!online || busy}
                  onPress={() => applying.run(id, false)}
                />
              )}
            </ListRow>
          ))}
        </Card>
      )}
    </Screen>
  );
}
