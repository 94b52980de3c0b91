export { MoodScreen as default } from '@/features/browse/subject-screens';
