import type { About } from '@hiring/domain/schemas/about';
import { create } from 'zustand';

export const useServer = create<{ mode: About['mode'] | null }>(() => ({ mode: null }));
