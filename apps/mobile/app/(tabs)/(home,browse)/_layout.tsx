export { ScreenStack as default } from '@/features/shell/root-layout';
