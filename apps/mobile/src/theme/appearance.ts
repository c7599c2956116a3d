import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearanceChoice = 'system' | 'light' | 'dark';

interface AppearanceState {
  choice: AppearanceChoice;
  choose: (choice: AppearanceChoice) => void;
}

export const useAppearance = create<AppearanceState>()(
  persist((set) => ({ choice: 'system', choose: (choice) => void set({ choice }) }), {
    name: 'hiredeck.appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
