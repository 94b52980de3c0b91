export { EditorScreen as default } from '@/features/write/editor-screen';
