import {File, Paths} from 'expo-file-system';
import {Asset, requestPermissionsAsync} from 'expo-media-library';
import {shareAsync} from 'expo-sharing';
import {Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';

const WRITE_ONLY = true;
const ANDROID_11 = 30;

// From Android 11 on, adding a photo needs no permission.
const mayAddPhotos = async () =>
  (Platform.OS === 'android' && Platform.Version >= ANDROID_11) ||
  (await requestPermissionsAsync(WRITE_ONLY, [])).granted;

const writeCard = async (cardRef, fileName) => {
  const image = await captureRef(cardRef, {format: 'png', result: 'base64'});
  const file = new File(Paths.cache, fileName);
  file.create({overwrite: true});
  file.write(image, {encoding: 'base64'});
  return file.uri;
};

export const canShareCard = () => true;

/** Resolves to `saved`, or to `denied` without the photo permission. */
export const saveCard = async (cardRef, fileName) => {
  if (!(await mayAddPhotos())) {
    return 'denied';
  }
  await Asset.create(await writeCard(cardRef, fileName));
  return 'saved';
};

/** Resolves to `refused` if the share sheet does not open. */
export const shareCard = async (cardRef, fileName) => {
  const uri = await writeCard(cardRef, fileName);
  try {
    await shareAsync(uri, {mimeType: 'image/png', UTI: 'public.png'});
  } catch {
    return 'refused';
  }
};
