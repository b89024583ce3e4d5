import type { Operator } from '../../frontend/src/shared/ports/Ports';

export const sampleOperator: Operator = {
  linkPrefix: 'meguri://',
  termsUrl: 'https://meguri.example/terms',
  privacyUrl: 'https://meguri.example/privacy',
  contactUrl: 'mailto:contact@meguri.example',
};
