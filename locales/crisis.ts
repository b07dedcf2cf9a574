import { defineMessages } from './messages';

export const crisis = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
