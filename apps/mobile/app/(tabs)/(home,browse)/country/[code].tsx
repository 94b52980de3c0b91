export { CountryScreen as default } from '@/features/browse/subject-screens';
