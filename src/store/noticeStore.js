import {create} from 'zustand';

/** What the user has yet to hear about their stored data and their plan. */
export const useNotices = create((set, get) => ({
  // Any of `newer`, `unsaved`, `damaged` and `proEnded`, oldest first.
  notices: [],
  show: notice => set({notices: [...new Set([...get().notices, notice])]}),
  dismiss: notice => {
    if (get().notices.includes(notice)) {
      set({notices: get().notices.filter(each => each !== notice)});
    }
  },

  // What the `damaged` notice names: `settings`, `favourites` and so on.
  damagedParts: [],
  reportDamage: part => {
    const {notices, damagedParts, show} = get();
    const unheard = notices.includes('damaged') ? damagedParts : [];
    set({damagedParts: [...new Set([...unheard, part])]});
    show('damaged');
  },
}));
