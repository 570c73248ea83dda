import { create } from 'zustand';

import type { OfferType } from '@/lib/api/generated';
import type { DatePreset, DateRange } from '@/lib/offers/date-presets';

import { onSessionEnd } from './session-store';

interface FeedFilters {
  type?: OfferType;
  /** A preset is resolved when it is read, so "Today" stays right after midnight. */
  dates?: DatePreset | DateRange;
  institution?: { id: string; name: string };
}

interface FeedFiltersState {
  filters: FeedFilters;
  updateFilters: (changes: FeedFilters) => void;
  replaceFilters: (filters: FeedFilters) => void;
}

export const useFeedFiltersStore = create<FeedFiltersState>((set) => ({
  filters: {},
  updateFilters: (changes) => set(({ filters }) => ({ filters: { ...filters, ...changes } })),
  replaceFilters: (filters) => set({ filters }),
}));

onSessionEnd(() => useFeedFiltersStore.getState().replaceFilters({}));
