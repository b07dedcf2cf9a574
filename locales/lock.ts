import { defineMessages } from './messages';

export const lock = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
