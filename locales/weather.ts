import { defineMessages } from './messages';

export const weather = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
