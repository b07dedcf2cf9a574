import { defineMessages } from './messages';

export const front = defineMessages({ en: {}, es: {}, de: {}, fr: {}, 'pt-BR': {} });
