import { screen } from '@testing-library/react-native';

export const BLANK_RESULT = '–';

export const getHeatInput = () => screen.getByTestId('heat-input-value');
export const getBand = () => screen.getByTestId('target-band');
export const getButton = (name) => screen.getByRole('button', { name });
