export { PoetScreen as default } from '@/features/poet/poet-screen';
