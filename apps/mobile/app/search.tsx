export { SearchScreen as default } from '@/features/browse/search-screen';
