import { defineMessages } from './messages';

export const calendar = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
