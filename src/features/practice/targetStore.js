import {create} from 'zustand';

/** The language last practised, kept from phrase to phrase until the app closes. */
export const useTarget = create(set => ({
  chosenLang: null,
  choose: chosenLang => set({chosenLang}),
}));
