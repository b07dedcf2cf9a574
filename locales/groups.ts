import { defineMessages } from './messages';

export const groups = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
