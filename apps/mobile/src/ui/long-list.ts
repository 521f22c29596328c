import type LongListView from './long-list-view';
import { onDemand } from './on-demand';

export const LongList = onDemand(() => import('./long-list-view')) as typeof LongListView;
