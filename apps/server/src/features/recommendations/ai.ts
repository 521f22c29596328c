import { recommendationSchema, type Recommendation, type SharedFacts } from '@campus/domain/recommendations';
import type { Language } from '@campus/domain/text';
import * as z from 'zod';
import type { Config } from '../../platform/config.ts';

/** Rejects on an error, a time-out or anything but three to five well-formed items. */
export type Recommender = (facts: SharedFacts, language: Language) => Promise<Recommendation[]>;

declare module '../../platform/context.ts' {
  interface Feature {
    /** An OpenAI-compatible address to use where the campus has configured none. */
    standInAi?(config: Config): string;
  }
}

const answerSchema = z.object({
  items: z
    .array(
      z.object({
        title: z.string().trim().min(1).max(200),
        reason: z.string().trim().min(1).max(500),
        category: recommendationSchema.shape.category,
      }),
    )
    .min(3)
    .max(5),
});

const instructions = (
  language: Language,
): string => `You suggest everyday health habits to a member of a university.
The user's message is JSON: an age band, checkup indicators that are out of range, and questionnaire levels ("substances" is drinking and smoking).
Give 3 to 5 items. Each title is one small, concrete action for a weekly plan. Each reason is one sentence that cites only those facts.
Cover every category at the "risk" level first. Do not diagnose, and never advise on medicines, doses, calories or losing weight.
Write kind, plain text in ${language === 'ko' ? 'Korean' : 'English'}.`;

export const aiRecommender =
  (config: Config, baseURL: string): Recommender =>
  async (facts, language) => {
    const [{ OpenAI }, { zodResponseFormat }] = await Promise.all([
      import('openai'),
      import('openai/helpers/zod'),
    ]);
    // The client insists on a key, which a self-hosted server ignores. Its own time-out ends with the headers.
    const client = new OpenAI({
      baseURL,
      apiKey: config.AI_API_KEY ?? 'none',
      organization: null,
      project: null,
      maxRetries: 0,
      logLevel: 'off',
    });
    const { choices } = await client.chat.completions.parse(
      {
        model: config.AI_MODEL ?? 'stand-in',
        messages: [
          { role: 'system', content: instructions(language) },
          { role: 'user', content: JSON.stringify(facts) },
        ],
        response_format: zodResponseFormat(answerSchema, 'recommendations'),
      },
      { signal: AbortSignal.timeout(config.AI_TIMEOUT_SECONDS * 1000) },
    );
    const { items } = answerSchema.parse(choices[0]?.message.parsed);
    const written = (text: string): Recommendation['title'] => ({ en: '', ko: '', [language]: text });
    return items.map(({ title, reason, category }) => ({
      title: written(title),
      reason: written(reason),
      category,
      byAi: true,
    }));
  };
