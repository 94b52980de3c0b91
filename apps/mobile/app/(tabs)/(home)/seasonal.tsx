export { SeasonalScreen as default } from '@/features/browse/subject-screens';
