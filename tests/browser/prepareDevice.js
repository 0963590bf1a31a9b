/** Runs in the page before the app: its storage, faults, language and share sheet. */
export const prepareDevice = ({disk, faults, language}) => {
  if (!sessionStorage.prepared) {
    sessionStorage.prepared = true;
    Object.assign(localStorage, disk);
  }
  window.faults = faults;
  window.sharedFiles = [];

  const {getItem, setItem} = Storage.prototype;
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
    if (window.faults.failsWrites) {
      throw new Error('disk full');
    }
    setItem.call(this, key, text);
  };

  Object.defineProperty(navigator, 'languages', {value: [language]});
  navigator.canShare = () => true;
  navigator.share = async ({files}) => {
    window.sharedFiles.push(files[0].name);
  };
};
