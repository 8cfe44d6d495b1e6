export { FinderScreen as default } from '@/components/finder/finder-screen';
