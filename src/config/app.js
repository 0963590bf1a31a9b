import {version} from '../../package.json';

export const APP_NAME = 'Sentence Map';
export const APP_VERSION = version;
