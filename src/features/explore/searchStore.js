import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAuthStore } from '../../api/authStore';
import { getToday } from '../../lib/calendarDates';
import { DEFAULT_RADIUS_KM } from '../geocode/radius';

/**
 * @typedef {{ name: string, lat: number, lng: number, isDeviceLocation: boolean }} SearchCenter
 *
 * @typedef {object} Search
 * @property {SearchCenter | null} center
 * @property {number} radiusKm
 * @property {string | null} type
 * @property {{ from: string, to: string } | null} dateRange
 */

export const DEFAULT_FILTERS = { radiusKm: DEFAULT_RADIUS_KM, type: null, dateRange: null };

const INITIAL_SEARCH = { center: null, ...DEFAULT_FILTERS };

function restoreSearch(stored) {
  if (!stored || stored.userId !== useAuthStore.getState().userId) return INITIAL_SEARCH;
  const { search } = stored;
  const hasExpired = search.dateRange && search.dateRange.to < getToday();
  return hasExpired ? { ...search, dateRange: null } : search;
}

/** The current search. It is persisted, so that an offline start finds its cached results. */
export const useSearchStore = create(
  persist(() => INITIAL_SEARCH, {
    name: 'explore-search',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (search) => ({ search, userId: useAuthStore.getState().userId }),
    merge: restoreSearch,
    skipHydration: true,
  }),
);

/** @param {Partial<Search>} changes */
export function updateSearch(changes) {
  useSearchStore.setState(changes);
}

export function resetSearch() {
  useSearchStore.setState(INITIAL_SEARCH);
}

export function setSearchCenter({ name, lat, lng, isDeviceLocation = false }) {
  updateSearch({ center: { name, lat, lng, isDeviceLocation } });
}
