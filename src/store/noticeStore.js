import {create} from 'zustand';

/** What the user has yet to hear about their stored data. */
export const useNotices = create(set => ({
  damaged: false,
  unsaved: false,
  report: event => set(event === 'saved' ? {unsaved: false} : {[event]: true}),
  dismiss: notice => set({[notice]: false}),
}));
