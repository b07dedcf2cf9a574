import { defineMessages } from './messages';

export const notes = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
