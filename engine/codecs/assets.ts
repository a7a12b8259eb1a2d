export { IMAGE_FILE_ASSETS as CODEC_ASSETS } from '@/engine/images/assets';
