export { DefaultFactorsScreen as default } from '@/components/settings/default-factors-screen';
