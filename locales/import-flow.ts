import { defineMessages } from './messages';

export const importFlow = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
