export { FormulasScreen as default } from '@/components/settings/formulas-screen';
