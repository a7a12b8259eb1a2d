import { expo } from '@/app.json';

export const APPLICATION_ID: string = expo.android.package;
export const APPLICATION_VERSION: string = expo.version;
