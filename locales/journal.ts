import { defineMessages } from './messages';

export const journal = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
