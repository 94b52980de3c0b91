export { WriteScreen as default } from '@/features/write/write-screen';
