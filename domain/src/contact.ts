export const CHANNELS = ['call', 'whatsapp'] as const;
export type Channel = (typeof CHANNELS)[number];

export const OUTCOMES = ['interested', 'no_answer', 'call_back', 'not_interested'] as const;
export type Outcome = (typeof OUTCOMES)[number];
