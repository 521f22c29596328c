import type { AuthoredLesson } from '@campus/domain/lessons';
import type { Localized } from '@campus/domain/text';

export type StarterLesson = Pick<AuthoredLesson, 'title' | 'body' | 'activity'>;

export const both = (en: string, ko: string): Localized => ({ en, ko });
