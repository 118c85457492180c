import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAuthStore } from '../../api/authStore';
import { useOnLogout } from '../../api/useOnLogout';

const NO_TOWN = { userId: null, town: null };

const useTownStore = create(
  persist(() => NO_TOWN, { name: 'demand-town', storage: createJSONStorage(() => AsyncStorage) }),
);

/** The town that Demand measures from, or null, with its setter. It outlasts a restart. */
export function useDemandTown() {
  const userId = useAuthStore((state) => state.userId);
  const stored = useTownStore();
  useOnLogout(() => useTownStore.setState(NO_TOWN));
  const setTown = (town) => useTownStore.setState({ userId, town });
  return [stored.userId === userId ? stored.town : null, setTown];
}
