import { WatermarkScreen } from './WatermarkScreen';

export const WATERMARK_SCREENS = { Watermark: WatermarkScreen };
