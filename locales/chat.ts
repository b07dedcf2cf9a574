import { defineMessages } from './messages';

export const chat = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
