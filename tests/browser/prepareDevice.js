/** Runs in the page before the app: its storage, faults, language and share sheet. */
export const prepareDevice = ({disk, faults, language}) => {
  // The blank page before the app has no storage.
  if (location.protocol === 'about:') {
    return;
  }
  if (!sessionStorage.prepared) {
    sessionStorage.prepared = true;
    Object.assign(localStorage, disk);
  }
  window.faults = faults;
  window.sharedFiles = [];
  window.written = [];

  const {getItem, setItem, removeItem} = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    const {readDelay, failsReads} = window.faults;
    if (failsReads) {
      throw new Error('unreadable');
    }
    const text = getItem.call(this, key);
    return readDelay
      ? new Promise(resolve => setTimeout(resolve, readDelay, text))
      : text;
  };
  Storage.prototype.setItem = function (key, text) {
    const {failsWrites, capacity} = window.faults;
    const sizeAfter = () =>
      Object.values({...this, [key]: text}).join('').length;
    if (failsWrites || (capacity && sizeAfter() > capacity)) {
      throw new Error('disk full');
    }
    window.written.push(text.length);
    setItem.call(this, key, text);
  };
  Storage.prototype.removeItem = function (key) {
    if (window.faults.failsRemovals) {
      throw new Error('read-only');
    }
    removeItem.call(this, key);
  };

  Object.defineProperty(navigator, 'languages', {value: [language]});
  navigator.canShare = () => true;
  navigator.share = async ({files}) => {
    if (window.faults.refusesSharing) {
      throw new DOMException('Permission denied', 'NotAllowedError');
    }
    window.sharedFiles.push(files[0].name);
  };
};
