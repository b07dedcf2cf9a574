import { defineMessages } from './messages';

export const members = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
