export { ScreenStack as default } from '@/components/root/screen-stack';

export const unstable_settings = { anchor: 'index' };
