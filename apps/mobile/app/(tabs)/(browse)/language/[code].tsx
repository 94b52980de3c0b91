export { LanguageScreen as default } from '@/features/browse/subject-screens';
