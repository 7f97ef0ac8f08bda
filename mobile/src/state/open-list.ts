import type { Applicant, ApplicantView } from '@hiring/domain/schemas/application';
import { create } from 'zustand';

export interface OpenList {
  jobId: string;
  view: ApplicantView;
  rows: Applicant[];
  /** The rows, and in their old places those who have left the view since it opened. */
  everShown: Applicant[];
  /** How many more the view holds. */
  unloaded: number;
  /** Null when there is no more, or no connection to fetch it with. */
  loadMore: (() => void) | null;
}

/** The applicant list that Previous, Next and Call next go through. */
export const useOpenList = create<{ list: OpenList | null }>(() => ({ list: null }));
