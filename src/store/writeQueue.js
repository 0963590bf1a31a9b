import {createWriteQueue} from '../services/storage/createWriteQueue';
import {NewerFormatError} from '../services/storage/salvage';
import {useNotices} from './noticeStore';

export const writeQueue = createWriteQueue(error => {
  const {show, dismiss} = useNotices.getState();
  if (error) {
    show(error instanceof NewerFormatError ? 'newer' : 'unsaved');
  } else {
    dismiss('unsaved');
  }
});
