import {captureRef} from 'react-native-view-shot';

const pngFile = (parts, name) => new File(parts, name, {type: 'image/png'});

const drawCard = async (cardRef, fileName) => {
  const image = await captureRef(cardRef, {format: 'png', result: 'base64'});
  const bytes = Uint8Array.from(atob(image), byte => byte.charCodeAt(0));
  return pngFile([bytes], fileName);
};

export const canShareCard = () =>
  Boolean(navigator.canShare?.({files: [pngFile([], 'card.png')]}));

export const saveCard = async (cardRef, fileName) => {
  const link = document.createElement('a');
  link.href = await captureRef(cardRef, {format: 'png', result: 'data-uri'});
  link.download = fileName;
  link.click();
  return 'downloaded';
};

export const shareCard = async (cardRef, fileName) => {
  const card = await drawCard(cardRef, fileName);
  try {
    await navigator.share({files: [card]});
  } catch (error) {
    // Closing the sheet is the user's choice, not a failure.
    if (error.name !== 'AbortError') {
      return 'refused';
    }
  }
};
